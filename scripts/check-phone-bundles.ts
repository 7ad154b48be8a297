import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_KEY, TEST_TOKEN } from '../dev/test-logins';
import { ROOT, runExpo } from './expo';

const OUTPUT = join(ROOT, '.build/phones');
const NOT_FOR_PHONES = /^\/?(dev|server|e2e|bench|__tests__|__native_tests__)\//;

runExpo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  OUTPUT,
]);

for (const platform of ['android', 'ios']) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const read = (ending: string) =>
    readdirSync(folder)
      .filter((name) => name.endsWith(ending))
      .map((name) => readFileSync(join(folder, name), 'utf8'));
  const code = read('.js').join('');
  const sources = read('.map').flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources);

  // Without this, a change in how sources are named would let the check pass on anything.
  if (!sources.includes('/src/app/_layout.tsx'))
    throw new Error(`The ${platform} source map does not list the app.`);

  const strays = [
    ...sources.filter((source) => NOT_FOR_PHONES.test(source)),
    ...[TEST_KEY, TEST_TOKEN].filter((login) => code.includes(login)),
  ];
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(
    `${platform}: ${sources.length} modules, ${(Buffer.byteLength(code) / 1e6).toFixed(1)} MB, nothing from dev/`,
  );
}
