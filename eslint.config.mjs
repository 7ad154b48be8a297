import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { restrictedEverywhere, restrictedInPackages, zones } from './eslint.boundaries.mjs';
import { missingGlobals, missingProperties, missingSyntax } from './eslint.phone.mjs';

const root = import.meta.dirname;

export default defineConfig(
  globalIgnores(['**/.expo/', '.build/', 'android/', 'ios/', 'consort-home/', '**/expo-env.d.ts']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: {
        projectService: {
          allowDefaultProject: ['*.ts', '*.mts'],
          defaultProject: 'scripts/tsconfig.json',
        },
        tsconfigRootDir: root,
      },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${root}/tsconfig.base.json` }),
      ],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
      'no-restricted-imports': ['error', { paths: restrictedEverywhere }],
    },
  },
  {
    files: ['{src,packages}/**/*.{ts,tsx}'],
    rules: {
      'import-x/no-nodejs-modules': ['error', { allow: ['buffer'] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process', 'Buffer', ...missingGlobals],
      'no-restricted-properties': [
        'error',
        ...missingProperties,
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens one screen for a double tap.',
        },
      ],
      'no-restricted-syntax': ['error', ...missingSyntax],
    },
  },
  {
    files: ['packages/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...restrictedEverywhere, 'buffer'], patterns: restrictedInPackages },
      ],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...missingSyntax,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    // Tests need no annotations, so values in them may be untyped.
    files: ['{__tests__,__native_tests__,e2e,bench}/**/*.{ts,tsx}'],
    rules: Object.fromEntries(
      [
        'explicit-any',
        'unsafe-argument',
        'unsafe-assignment',
        'unsafe-call',
        'unsafe-member-access',
        'unsafe-return',
      ].map((rule) => [`@typescript-eslint/no-${rule}`, 'off']),
    ),
  },
  // Playwright reads a fixture's needs from this pattern, even when it has none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
