export { stubNativeColorScheme } from './appearance';
export { browserPlatform } from './platform';
export { enableTextareaAutoGrow } from './text-inputs';
