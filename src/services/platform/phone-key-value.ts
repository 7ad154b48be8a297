import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from './types';

/**
 * On iOS, AsyncStorage keeps values of up to 1,024 characters in a shared manifest and longer ones
 * in files. When a value shrinks, it deletes the file before it writes the manifest, so a crash in
 * between loses the key. Padding keeps every value in a file, which is replaced atomically.
 */
const MIN_VALUE_LENGTH = Platform.OS === 'ios' ? 1025 : 0;
const PADDING_END = '|';

const addPadding = (value: string) => (PADDING_END + value).padStart(MIN_VALUE_LENGTH);

const removePadding = (value: string) => value.slice(value.indexOf(PADDING_END) + 1);

export const phoneKeyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => (value ? removePadding(value) : null));
  },
  set: (key, value) => AsyncStorage.setItem(key, addPadding(value)),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
