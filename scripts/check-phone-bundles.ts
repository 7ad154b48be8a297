import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_KEY, TEST_TOKEN } from '../dev/test-logins';
import { ROOT, runExpo } from './expo';
import { readBundle, type Bundle } from './phone-vm/bundle';
import { findDeferredLibraries } from './phone-vm/deferred-libraries';
import { launchApp } from './phone-vm/launch';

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

function readExportedBundle(platform: string): Bundle {
  const directory = join(OUTPUT, '_expo/static/js', platform);
  const [fileName, ...otherFileNames] = readdirSync(directory).filter((name) =>
    name.endsWith('.js'),
  );
  if (!fileName || otherFileNames.length > 0)
    throw new Error(`Expected one bundle in ${directory}.`);
  return readBundle(join(directory, fileName));
}

async function checkBundle(platform: string): Promise<void> {
  const bundle = readExportedBundle(platform);
  const paths = bundle.modules.map(({ path }) => path);

  // Without this, a change in how sources are named would let the check pass on anything.
  if (!paths.includes('/src/app/_layout.tsx'))
    throw new Error(`The ${platform} source map does not list the app.`);

  const forbiddenContent = [
    ...paths.filter((path) => NOT_FOR_PHONES.test(path)),
    ...[TEST_KEY, TEST_TOKEN].filter((login) => bundle.code.includes(login)),
  ];
  if (forbiddenContent.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenContent.join(', ')}.`);

  const launchPaths = (await launchApp(bundle)).map(({ path }) => path);
  const eagerLibraries = findDeferredLibraries(launchPaths);
  if (eagerLibraries.length > 0)
    throw new Error(`The ${platform} bundle evaluates ${eagerLibraries.join(', ')} at launch.`);

  const megabytes = (Buffer.byteLength(bundle.code) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB, ${paths.length} modules (${launchPaths.length} evaluated at launch), nothing from dev/`,
  );
}

Promise.all(['android', 'ios'].map(checkBundle)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
