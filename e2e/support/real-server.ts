import {
  createSite,
  type Files,
  type RealServer,
  type Site,
} from '../../__tests__/support/real-server';
import { TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { test as base } from './test';

interface Fixtures {
  /** The initial content of the server's home directory, by relative path. */
  homeFiles: Files;
  site: Site;
  realServer: RealServer;
}

/** Adds a real companion server process with its own database, backed by the stand-in provider. */
export const test = base.extend<Fixtures>({
  homeFiles: [{}, { option: true }],
  site: async ({ provider, homeFiles }, use) => {
    const env = {
      ANTHROPIC_API_KEY: TEST_KEY,
      ANTHROPIC_BASE_URL: provider.baseUrlOf('anthropic'),
      CONSORT_AGENT_MODEL: `anthropic/${TEST_MODELS.anthropic}`,
    };
    const site = await createSite({ env, files: homeFiles });
    await use(site);
    await site.close();
  },
  realServer: async ({ site, contacts }, use) => {
    const server = await site.start();
    contacts.allow(server.url, server.token);
    await use(server);
  },
});
