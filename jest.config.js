/** Packages that publish only ES modules or untranspiled source, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  '@?(jest-)?react-native',
  '@?expo',
  '@gorhom',
  '@legendapp',
  'standard-navigation',
  'remend',
  'markdown-it-cjk-friendly',
  'get-east-asian-width',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__native_tests__', '<rootDir>/src'],
  testMatch: ['<rootDir>/__native_tests__/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/__native_tests__/native-module-mocks.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro loads this module's source; its CommonJS build loses its worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^remend$': '<rootDir>/node_modules/remend/dist/index.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

module.exports = { testTimeout: 300_000, projects: ['ios', 'android'].map(createProject) };
