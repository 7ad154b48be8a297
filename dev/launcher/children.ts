import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const STOP_TIME_LIMIT_MS = 12_000;
const PARENT_CHECK_MS = 500;

/** Runs Node programs that end together, and ends this process after the last of them. */
export function superviseChildren() {
  const running = new Set<ChildProcess>();
  const signalAll = (signal: NodeJS.Signals) => running.forEach((child) => child.kill(signal));
  let stopping = false;

  function stop(): void {
    if (running.size === 0) process.exit();
    if (stopping) return;
    stopping = true;
    signalAll('SIGTERM');
    setTimeout(signalAll, STOP_TIME_LIMIT_MS, 'SIGKILL');
  }

  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  process.once('exit', () => signalAll('SIGTERM'));
  // A signal to npm alone ends npm's shell, which passes nothing on.
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) stop();
  }, PARENT_CHECK_MS);

  return function run(
    name: string,
    args: string[],
    settings: Record<string, string | undefined>,
  ): void {
    const env = { ...process.env, ...settings };
    const child = spawn(process.execPath, args, { cwd: PROJECT_ROOT, env, stdio: 'inherit' });
    running.add(child);
    child.once('exit', (code, signal) => {
      running.delete(child);
      if (!stopping && code !== 0 && signal !== 'SIGINT') {
        console.error(`${name} has ended, so the rest stops too.`);
        process.exitCode = 1;
      }
      stop();
    });
  };
}
