import { test as base, expect } from '@playwright/test';

import { startCompanionStandIn } from '../../dev/stand-ins/companion';
import { startProviderStandIn } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { watchContacts } from './contacts';
import { lookAt } from './look';
import { waitForWritesBeforeNavigation } from './pending-writes';
import { serveWebBuild } from './web-build';

interface Fixtures {
  contacts: ReturnType<typeof watchContacts>;
  provider: Awaited<ReturnType<typeof startProviderStandIn>>;
  companion: Awaited<ReturnType<typeof startCompanionStandIn>>;
  /** Uncaught errors. A test that provokes one on purpose takes it out. */
  pageErrors: string[];
  look: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const app = await serveWebBuild();
      await use(app.url);
      app.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  page: async ({ page }, use) => {
    await waitForWritesBeforeNavigation(page);
    await use(page);
  },
  contacts: async ({ context, appUrl }, use) => {
    const contacts = watchContacts(context);
    await use(contacts);
    expect(contacts.breaches(appUrl), 'who the app contacted').toEqual([]);
  },
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      await use(errors);
      expect(errors, 'uncaught errors').toEqual([]);
    },
    { auto: true },
  ],
  provider: [
    async ({ context, contacts }, use) => {
      const provider = await startProviderStandIn();
      contacts.allow(provider.url, TEST_KEY);
      await context.addInitScript(
        (url) => Object.assign(globalThis, { providerStandIn: url }),
        provider.url,
      );
      await use(provider);
      await provider.close();
      expect(provider.refusals, 'requests that a real provider would refuse').toEqual([]);
    },
    { auto: true },
  ],
  companion: async ({ contacts }, use) => {
    const companion = await startCompanionStandIn();
    contacts.allow(companion.url, companion.token);
    await use(companion);
    await companion.close();
  },
  look: ({ page }, use) => use((name) => lookAt(page, name)),
});

export { expect };
