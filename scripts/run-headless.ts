import { resolve } from 'node:path';

import { ROOT } from './expo';

/**
 * Calls the `main` export of the module named by the first argument, with the remaining arguments.
 * The module is loaded through Vitest's configuration, so it can use the app's features in Node.
 */
async function runHeadless() {
  const [modulePath = '', ...args] = process.argv.slice(2);
  const { createVitest } = await import('vitest/node');
  const vitest = await createVitest('test', { root: ROOT, watch: false });
  try {
    const entry = await vitest.import<{ main(args: string[]): Promise<void> }>(resolve(modulePath));
    await entry.main(args);
  } finally {
    await vitest.close();
  }
}

// The app's polling timers would keep the process alive.
runHeadless().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
