import { applyEvent, createMessage } from '@consort/engine/transcript';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createReplyRecorder } from '@/features/conversation/model/turn/reply-recorder';
import { streamMessage } from '@/services/storage';

vi.mock('@/services/storage', () => ({ streamMessage: vi.fn() }));

beforeEach(() => {
  vi.useFakeTimers();
  vi.mocked(streamMessage).mockClear();
});

afterEach(() => {
  vi.useRealTimers();
});

function startReply() {
  let reply = createMessage({ id: 'reply', ownerId: 'chat', role: 'assistant', createdAt: 0 });
  const { onEvent, dispose } = createReplyRecorder(reply);

  function emitText(text: string) {
    const event = { type: 'text', text } as const;
    reply = applyEvent(reply, event);
    onEvent(event, reply);
  }

  return { emitText, dispose };
}

const getRenderedTexts = () => vi.mocked(streamMessage).mock.calls.map(([{ content }]) => content);

test('each burst of events is rendered once', () => {
  const { emitText } = startReply();
  emitText('one ');
  emitText('two ');
  vi.runAllTimers();
  emitText('three ');
  emitText('four');
  vi.runAllTimers();
  expect(getRenderedTexts()).toEqual(['one two ', 'one two three four']);
});

test('a continuous stream of events does not postpone the render', () => {
  const { emitText } = startReply();
  emitText('one ');
  vi.advanceTimersByTime(10);
  emitText('two');
  vi.advanceTimersByTime(10);
  expect(getRenderedTexts()).toEqual(['one two']);
});

test('dispose cancels the pending render', () => {
  const { emitText, dispose } = startReply();
  emitText('one');
  dispose();
  vi.runAllTimers();
  expect(getRenderedTexts()).toEqual([]);
});
