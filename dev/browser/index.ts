export { stubNativeColorScheme } from './appearance';
export { browserPlatform } from './platform';
export { applyNativeInputStyles } from './text-inputs';
