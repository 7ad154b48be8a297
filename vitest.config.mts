import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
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
