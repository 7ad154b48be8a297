import { expect, onTestFinished, test, vi } from 'vitest';

import { Connection } from '../../../server/src/tool-servers/connection';
import { Supervisor } from '../../../server/src/tool-servers/supervisor';

test('the delay between failed starts doubles from 0.5 s up to 60 s', async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const startTimes: number[] = [];
  vi.spyOn(Connection.prototype, 'open').mockImplementation(() => {
    startTimes.push(Date.now());
    return Promise.reject(new Error('crash'));
  });

  const launch = { type: 'stdio' as const, command: 'crashing', args: [], env: {} };
  const supervisor = new Supervisor(
    { id: 'a', name: 'a', origin: 'file', launch, secrets: [] },
    () => {},
  );
  await vi.advanceTimersByTimeAsync(200_000);
  await supervisor.stop();

  const delays = startTimes.slice(1).map((time, index) => (time - startTimes[index]!) / 1000);
  expect(delays).toEqual([0.5, 1, 2, 4, 8, 16, 32, 60, 60]);
});
