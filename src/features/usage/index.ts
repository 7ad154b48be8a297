export { UsageScreen } from './components/UsageScreen';
export { usageFeature } from './store';
