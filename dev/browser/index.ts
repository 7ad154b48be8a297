export { browserPlatform } from './platform';
export { enableTextareaAutoGrow } from './text-inputs';
