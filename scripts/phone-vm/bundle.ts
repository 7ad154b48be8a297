import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runExpo } from '../expo';

export interface BundleModule {
  /** From the project root, with a leading slash. */
  path: string;
  byteCount: number;
}

export interface Bundle {
  code: string;
  /** In the order in which the bundle defines them. */
  modules: BundleModule[];
}

/** Reads a minified Metro bundle, and the source map beside it for the module paths. */
export function readBundle(bundlePath: string): Bundle {
  const code = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const definitions = code.split(/^(?=__d\()/m).slice(1);
  // The source map lists Metro's prelude and polyfills first, and then each module.
  const paths = sources.slice(-definitions.length);
  const modules = paths.map((path, index) => ({
    path,
    byteCount: Buffer.byteLength(definitions[index] ?? ''),
  }));
  return { code, modules };
}

/** Bundles `entryFile` with the command that a release build of the Android app runs. */
export function buildAndroidBundle(entryFile: string, outputName: string): Bundle {
  const outputDirectory = join(ROOT, '.build/phone-vm');
  const bundlePath = join(outputDirectory, `${outputName}.js`);
  mkdirSync(outputDirectory, { recursive: true });
  runExpo([
    'export:embed',
    ...['--platform', 'android'],
    ...['--dev', 'false'],
    ...['--minify', 'true'],
    ...['--entry-file', entryFile],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  return readBundle(bundlePath);
}
