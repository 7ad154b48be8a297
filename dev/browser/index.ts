export { browserPlatform } from './platform';
