import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { findDeferredLibraries } from '../../scripts/phone-vm/deferred-libraries';

const THIRD_PARTY_IMPORT = /^(?!\.|@\/|@consort\/)/;

const { metafile } = await build({
  entryPoints: ['./src/app/**/*'],
  bundle: true,
  write: false,
  metafile: true,
  outdir: '.build/import-graph',
  loader: { '.png': 'empty' },
  plugins: [
    {
      name: 'skip-third-party',
      setup: (builder) =>
        builder.onResolve({ filter: /./ }, ({ path }) =>
          THIRD_PARTY_IMPORT.test(path) ? { external: true } : undefined,
        ),
    },
  ],
});

/** Returns each module and package that the routes reach through imports of `importKinds`. */
function listReachableModules(importKinds: string[]): string[] {
  const paths = new Set(Object.keys(metafile.inputs).filter((path) => path.startsWith('src/app/')));
  for (const path of paths) {
    for (const imported of metafile.inputs[path]?.imports ?? [])
      if (importKinds.includes(imported.kind)) paths.add(imported.path);
  }
  return [...paths];
}

test('no route statically imports a provider, MCP, A2A or math library', () => {
  expect(findDeferredLibraries(listReachableModules(['import-statement', 'require-call']))).toEqual(
    [],
  );
});

test('the routes reach those libraries through dynamic imports', () => {
  expect(
    findDeferredLibraries(listReachableModules(['import-statement', 'dynamic-import'])),
  ).toEqual(
    expect.arrayContaining([
      '@a2a-js/sdk',
      '@ai-sdk/openai',
      '@modelcontextprotocol/client',
      'mathjax-full',
    ]),
  );
});
