export { CrashScreen } from './components/CrashScreen';
export { NotFoundScreen } from './components/NotFoundScreen';
export { RootLayout } from './components/RootLayout';
export { TabScreen } from './components/TabScreen';
export { TabsLayout } from './components/TabsLayout';
