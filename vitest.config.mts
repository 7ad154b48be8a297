import { fileURLToPath } from 'node:url';

import markdownPackage from 'react-native-markdown-renderer/package.json' with { type: 'json' };
import { defineConfig, type Plugin } from 'vitest/config';

const NATIVE_PACKAGE = /^(@?react-native|@?expo|@gorhom|@legendapp|lucide-react-native)/;
const DRAWING = /\/src\/(ui\/index\.ts|.*\.tsx)$/;
const MARKDOWN_LIBRARY = markdownPackage.name;
const EMPTY = '\0without-screens';

/**
 * A feature's index.ts exports its screens beside its logic, and Node cannot load React Native.
 * Here the app's components and native imports are empty, so that its logic runs on its own.
 */
const withoutScreens: Plugin = {
  name: 'without-screens',
  enforce: 'pre',
  resolveId(id, importer) {
    // The markdown library exports its parser beside style sheets that it creates at import, so
    // its ES module build runs on react-native-web.
    if (id === MARKDOWN_LIBRARY) return this.resolve(`${id}/${markdownPackage.module}`, importer);
    if (id === 'react-native' && importer?.includes(MARKDOWN_LIBRARY))
      return this.resolve('react-native-web', importer);
    // Config plugins run in Node.
    if (id === 'expo/config-plugins') return null;
    return NATIVE_PACKAGE.test(id) ? EMPTY : null;
  },
  load: (id) => (id === EMPTY || DRAWING.test(id) ? 'export {};' : null),
};

export default defineConfig({
  plugins: [withoutScreens],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    server: { deps: { inline: [MARKDOWN_LIBRARY] } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['__tests__/**/*.test.{ts,tsx}'],
          exclude: ['__tests__/server/**'],
        },
      },
      {
        extends: true,
        // Two files at a time stay within PostgreSQL's default of 100 connections.
        test: {
          name: 'server',
          include: ['__tests__/server/**/*.test.ts'],
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
