import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Platform as Device } from 'react-native';

import { PlatformContext, type Platform } from '@/services/platform';

import { applyNativeInputStyles, browserPlatform, stubNativeColorScheme } from './browser';
import { standInFetch } from './stand-in-fetch';

/** Each browser test names a stand-in of its own, and `npm run dev` names one for the bundle. */
const { providerStandIn = process.env.EXPO_PUBLIC_PROVIDER_STAND_IN } = globalThis as {
  providerStandIn?: string;
};

const handedIn: Partial<Platform> = {
  ...(Device.OS === 'web' && browserPlatform),
  ...(providerStandIn && { fetch: standInFetch(providerStandIn) }),
};

if (Device.OS === 'web') {
  applyNativeInputStyles();
  stubNativeColorScheme();
}

const routes = require.context('../src/app');

function DevRoot() {
  return (
    <PlatformContext value={handedIn}>
      <ExpoRoot context={routes} />
    </PlatformContext>
  );
}

registerRootComponent(DevRoot);
