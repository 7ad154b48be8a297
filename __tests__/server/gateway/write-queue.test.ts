import { expect, test, vi } from 'vitest';

import { WriteQueue } from '../../../server/src/tool-servers/write-queue';

const { signal } = new AbortController();

test('a failed call does not block the next one', async () => {
  const queue = new WriteQueue();
  const failedCall = queue.enqueueCall(() => Promise.reject(new Error('failed')), signal);
  const nextCall = queue.enqueueCall(() => Promise.resolve('sent'), signal);
  await expect(failedCall).rejects.toThrow('failed');
  expect(await nextCall).toBe('sent');
});

test('a call that is cancelled while queued is never sent', async () => {
  const queue = new WriteQueue();
  const controller = new AbortController();
  const sendCancelledCall = vi.fn(() => Promise.resolve());
  await Promise.allSettled([
    queue.enqueueCall(() => Promise.resolve(controller.abort()), signal),
    queue.enqueueCall(sendCancelledCall, controller.signal),
    queue.enqueueCall(() => Promise.resolve(), signal),
  ]);
  expect(sendCancelledCall).not.toHaveBeenCalled();
});
