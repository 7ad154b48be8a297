import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { createCompanionClient } from '@consort/protocol';

export type Environment = Record<string, string | undefined>;

/** Runs one of the server's commands with these settings and none of the developer's own. */
export function runServerCommand(file: string, env: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', `server/src/${file}`], {
    cwd: join(__dirname, '../..'),
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const abandon = () => child.kill('SIGKILL');
  process.once('exit', abandon);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = new Promise<number | null>((resolve) => child.once('close', resolve)).finally(() =>
    process.off('exit', abandon),
  );
  return { child, ended, output: () => output };
}

async function launch(env: Environment) {
  const command = runServerCommand('main.ts', env);
  const port = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', function findPort() {
      const found = /"port":(\d+),"msg":"Listening"/.exec(command.output())?.[1];
      if (!found) return;
      command.child.stdout.off('data', findPort);
      resolve(found);
    });
    void command.ended.then(() => reject(new Error(`The server ended:\n${command.output()}`)));
  });
  return { ...command, port };
}

/** The real server, as a process of its own on a free loopback port. */
export async function startServer(env: Environment) {
  let running = await launch({ PORT: '0', ...env });
  const url = `http://127.0.0.1:${running.port}`;
  const token = env.CONSORT_TOKEN ?? '';
  const end = (signal: NodeJS.Signals) => {
    running.child.kill(signal);
    return running.ended;
  };
  return {
    url,
    token,
    client: createCompanionClient({ baseUrl: url, token, fetch }),
    get pid() {
      return running.child.pid!;
    },
    fetch: (path: string, init: RequestInit & { headers?: Record<string, string> } = {}) =>
      fetch(url + path, {
        ...init,
        headers: {
          authorization: `Bearer ${token}`,
          ...(init.body && { 'content-type': 'application/json' }),
          ...init.headers,
        },
      }),
    output: () => running.output(),
    signal: (signal: NodeJS.Signals) => running.child.kill(signal),
    kill: () => end('SIGKILL'),
    /** Asks it to stop, and gives its exit code. */
    stop: () => end('SIGTERM'),
    /** Kills it if it still runs, and starts it again on the same port. */
    async restart(more?: Environment) {
      await end('SIGKILL');
      running = await launch({ ...env, PORT: running.port, ...more });
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startServer>>;
