import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { Upstream } from '../../../server/src/tool-servers/upstream';
import { pollValue } from '../../support/poll';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { createStdioEntry, getResultText, isProcessRunning } from '../../support/tool-servers';

const HEALTH_CHECK_TIMEOUT_MS = 30_000;

async function getChildPid(upstream: Upstream) {
  const { signal } = new AbortController();
  return JSON.parse(getResultText(await upstream.call({ name: 'get_process' }, { signal }))).pid;
}

test('a child is replaced when it stays unresponsive after its caller gave up', async () => {
  const launch = { type: 'stdio' as const, ...createStdioEntry() };
  const upstream = new Upstream({ id: 'a', name: 'a', origin: 'file', launch, secrets: [] });
  onTestFinished(() => upstream.stop());
  const pid = await getChildPid(upstream);
  const marker = join(await createTemporaryDirectory({}), 'frozen.marker');
  const controller = new AbortController();
  const frozenCall = upstream.call(
    { name: 'freeze', arguments: { marker } },
    { signal: controller.signal },
  );
  await pollValue(() => readFile(marker, 'utf8')).toBe('frozen');

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  controller.abort();
  await expect(frozenCall).rejects.toMatchObject({ code: 'stopped' });
  await vi.advanceTimersByTimeAsync(HEALTH_CHECK_TIMEOUT_MS);
  vi.useRealTimers();

  await pollValue(() => isProcessRunning(pid)).toBe(false);
  expect(await getChildPid(upstream)).not.toBe(pid);
});
