export { AboutScreen } from './components/AboutScreen';
export { InstructionsScreen } from './components/InstructionsScreen';
export { LicenceScreen, LicencesScreen } from './components/LicencesScreen';
export { SettingsScreen } from './components/SettingsScreen';
