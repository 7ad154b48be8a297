import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'consort-authority-'));

function issue(name: string, options = '') {
  const command = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${options}`;
  execFileSync('openssl', command.trim().split(' '), { cwd: folder, stdio: 'pipe' });
  const read = (ending: string) => readFileSync(join(folder, name + ending));
  return { key: read('.key'), cert: read('.pem') };
}

beforeAll(() => void issue('authority'));
afterAll(() => rmSync(folder, { recursive: true }));

async function serveAs(altName: string) {
  const signed = `-CA authority.pem -CAkey authority.key -addext subjectAltName=${altName}`;
  const server = createServer(issue('server', signed), (_request, response) =>
    response.setHeader('connection', 'close').end('{"data":[{"id":"home-model"}]}'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `https://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
}

/** Node reads installed authorities only as it starts, so each try has a process of its own. */
const LIST_MODELS = `
  import { createProvider } from '@consort/engine/providers';
  const provider = createProvider({ provider: 'custom', baseUrl: process.argv[1], fetch });
  console.log(await provider.listModels().then(([model]) => model.modelId, ({ code }) => code));
`;

test.each([
  { installed: false, altName: 'IP:127.0.0.1', outcome: 'certificate' },
  { installed: true, altName: 'IP:127.0.0.1', outcome: 'home-model' },
  { installed: true, altName: 'DNS:other.example', outcome: 'certificate' },
])(
  'field case 16: a certificate for $altName from a home authority (installed: $installed) gives $outcome',
  async ({ installed, altName, outcome }) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '--eval', LIST_MODELS, await serveAs(altName)],
      { env: installed ? { NODE_EXTRA_CA_CERTS: join(folder, 'authority.pem') } : {} },
    );
    expect(stdout.trim()).toBe(outcome);
  },
);
