import 'react-native-gesture-handler/jestSetup';

// Native code cannot run in Jest. These are the mocks that each library publishes.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// jest-expo's mocks of these modules return undefined.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo/fetch', () => ({
  fetch: () => Promise.reject(new Error('Network request failed')),
}));
jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: (name) => Promise.resolve(entries.get(name) ?? null),
    setItemAsync: (name, value) => Promise.resolve(entries.set(name, value)),
    deleteItemAsync: (name) => Promise.resolve(entries.delete(name)),
  };
});
