import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import { phoneFiles } from './phone-files';
import { phoneKeyValue } from './phone-key-value';
import type { Platform } from './types';

/** Never copied to another device, and readable by a reply that goes on after the phone locks. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android would otherwise keep responses, such as run results, in a cache that outlives a wipe. */
const fetchWithoutCache: Platform['fetch'] = (input, init) => {
  const headers = new Headers(init?.headers ?? (input instanceof Request ? input.headers : {}));
  headers.set('Cache-Control', 'no-store');
  return fetch(input, { ...init, headers });
};

export const phonePlatform: Platform = {
  fetch: fetchWithoutCache,
  keyValue: phoneKeyValue,
  keychain: {
    get: (name) => SecureStore.getItemAsync(name, KEYCHAIN),
    set: (name, value) => SecureStore.setItemAsync(name, value, KEYCHAIN),
    remove: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN),
  },
  files: phoneFiles,
  randomUuid: randomUUID,
  watchOnline(listener) {
    // Left on, the reachability check would contact a third party.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
  watchForeground(listener) {
    const watch = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => watch.remove();
  },
};
