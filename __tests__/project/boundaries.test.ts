import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';

// The import rules need no types, and loading them would take most of the test's time.
const eslint = new ESLint({ overrideConfig: tseslint.configs.disableTypeChecked });

async function complaints(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

const importing = (source) => `export { thing } from '${source}';\n`;

test.each([
  ['src/features/chats/a.ts', '../../../dev/test-logins', 'Only tests and benchmarks'],
  ['server/src/a.ts', '../../dev/test-logins', 'Only tests and benchmarks'],
  ['packages/engine/src/core/a.ts', '@consort/protocol', 'engine depends on no other'],
  ['packages/engine/src/core/a.ts', 'react', 'phones and servers alike'],
  ['packages/engine/src/core/a.ts', 'expo-crypto', 'phones and servers alike'],
  ['packages/engine/src/core/a.ts', 'node:fs', 'Node.js builtin'],
  ['packages/engine/src/core/a.ts', 'zod', 'Import zod/v4'],
  ['packages/protocol/src/a.ts', '../../../server/src/main', 'on the engine alone'],
  ['server/src/a.ts', '../../src/ui', 'does not import the app'],
  ['src/services/a.ts', '../../server/src/main', 'only through the protocol'],
  ['src/services/a.ts', '../../packages/engine/src/core/fault', 'through its entry points'],
  ['src/services/a.ts', '@/ui', 'Services give codes'],
  ['src/ui/a.ts', '@/features/chats', 'know no feature'],
  ['src/ui/a.ts', 'lucide-react-native', 'the root holds every icon'],
  ['src/features/chats/a.ts', '@/app/index', 'do not import routes'],
  ['src/features/chats/a.ts', '@/features/shell', 'Only routes import the shell'],
  ['src/features/chats/hooks/a.ts', '../../shell/model/sections', 'through its index.ts'],
  ['src/app/a.tsx', '@/features/shell/model/sections', 'through its index.ts'],
  ['src/features/shell/model/a.ts', '../components/TabBar', 'do not import components'],
  ['src/features/shell/hooks/a.ts', '../components/TabBar', 'do not import components'],
  ['packages/engine/src/transcript/usage.ts', './fold', 'Dependency cycle'],
])('%s may not import %s', async (file, source, reason) => {
  expect(await complaints(file, importing(source))).toContain(reason);
});

test.each([
  ["export const ink = '#123456';", 'from the theme'],
  ['export const standIn = __DEV__;', '__DEV__'],
  ['export const standIn = process.env.STAND_IN;', 'process'],
])('the app may not say %s', async (code, reason) => {
  expect(await complaints('src/features/chats/a.ts', code)).toContain(reason);
});

test('imports that run the right way pass', async () => {
  const code = ['@/features/shell', '@/ui', '@consort/protocol', '@consort/engine/core']
    .map((source) => `import '${source}';`)
    .join('\n');
  expect(await complaints('src/app/a.tsx', code)).toBe('');
});
