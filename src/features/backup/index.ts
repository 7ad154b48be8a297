export { DataScreen } from './components/DataScreen';
export { DeleteAllDataRow } from './components/DeleteAllDataRow';
export { backupFeature } from './store';
