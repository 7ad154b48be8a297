import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod/v4';

import {
  addVersion,
  appendMessages,
  defineCollection,
  loadOlderMessages,
  readMessages,
  removeMessages,
  saved,
  saveMessage,
  showVersion,
  streamMessage,
} from '@/services/storage';
import { useViews } from '@/services/storage/messages/open-transcript';
import { openView } from '@/services/storage/messages/use-transcript';

import type { MemoryPhone } from '../../dev/memory';
import { startApp } from '../support/app';
import {
  getContents,
  createNumberedMessages,
  createReply,
  createPrompt,
} from '../support/stored-messages';

const owners = defineCollection({
  name: 'owners',
  schema: z.object({ id: z.string() }),
  ownsMessages: true,
});

const readContents = async () => getContents(await readMessages('a'));
const getView = () => useViews.getState().a;
const createStreamingReply = (content: string) =>
  createReply('a', content, { id: 'reply', status: 'streaming' });

let phone: MemoryPhone;

function recordReads() {
  const keys: string[] = [];
  phone.faults.beforeRead = (key) => key.includes('messages/') && keys.push(key);
  return keys;
}

beforeEach(async () => {
  phone = await startApp([{ records: [owners] }]);
  owners.put({ id: 'a' }, { id: 'b' });
});

afterEach(() => vi.useRealTimers());

describe('a long transcript', () => {
  const tableAndCode = '| a | b |\n|---|---|\n| 1 | 2 |\n\n```js\nrun();\n```';
  const messages = createNumberedMessages('a', 5_000)
    .map((message, index) => (index % 10 === 0 ? { ...message, content: tableAndCode } : message))
    .with(2_500, createPrompt('a', '长🌱'.repeat(66_667), { id: 'long' }));
  beforeEach(() => appendMessages('a', messages));

  it('field case 18: launch reads none of its pages', async () => {
    const reads = recordReads();
    await phone.restart();
    expect(reads).toEqual([]);
  });

  it('field case 18: opening it reads only the outline and the newest page', async () => {
    await phone.restart();
    const reads = recordReads();
    await openView('a').loaded;
    expect(reads).toEqual(['1/messages/a/outline', '1/messages/a/249']);
    expect(getView()).toMatchObject({
      status: 'ready',
      hasOlder: true,
      messages: messages.slice(-20),
    });
  });

  it('field case 18: older pages load on demand, back to the first message', async () => {
    await phone.restart();
    await openView('a').loaded;
    while (getView()?.hasOlder) await loadOlderMessages('a');
    expect(getView()?.messages).toEqual(messages);
  });

  it('stores no value over 512 KB', () => {
    const valueSizes = [...phone.records.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...valueSizes)).toBeLessThanOrEqual(512 * 1024);
  });

  it('opens as far back as a given message', async () => {
    await openView('a', 'm4905').loaded;
    expect(getView()?.messages[0]?.id).toBe('m4900');
  });

  it('field case 18: a new token changes only the streaming message', async () => {
    await openView('a').loaded;
    await appendMessages('a', [createStreamingReply('')]);
    const before = getView()?.messages ?? [];
    streamMessage(createStreamingReply('One'));
    expect(getView()?.messages.filter((message, at) => message !== before[at])).toEqual([
      createStreamingReply('One'),
    ]);
  });

  it('leaves memory when its screen closes', async () => {
    const { loaded, close } = openView('a');
    await loaded;
    close();
    expect(useViews.getState()).toEqual({});
  });

  it('shows a failed read, and loads on the next try', async () => {
    phone.faults.beforeRead = () => expect.unreachable();
    await openView('a').loaded;
    expect(getView()?.status).toBe('failed');
    phone.faults = {};
    await loadOlderMessages('a');
    expect(getView()).toMatchObject({ status: 'ready', messages: messages.slice(-20) });
  });
});

describe('a streaming reply', () => {
  beforeEach(async () => {
    vi.useFakeTimers();
    await appendMessages('b', createNumberedMessages('b', 3));
    await appendMessages('a', [createPrompt('a', 'Count'), createStreamingReply('')]);
  });

  it('loses at most its last second in a crash, and comes back as interrupted', async () => {
    for (let tenth = 1; tenth <= 205; tenth++) {
      streamMessage(createStreamingReply(String(tenth)));
      await vi.advanceTimersByTimeAsync(100);
    }
    const reads = recordReads();
    await phone.restart();

    expect(reads.filter((key) => key.includes('/b/'))).toEqual([]);
    expect(await readMessages('a')).toMatchObject([
      { content: 'Count' },
      { content: '200', status: 'error', endReason: 'interrupted' },
    ]);
  });

  it('is saved at once when the app leaves the screen', async () => {
    streamMessage(createStreamingReply('So far'));
    phone.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);
    await phone.restart();
    expect(await readContents()).toEqual(['Count', 'So far']);
  });

  it('is not put back to an older state by a save that was waiting', async () => {
    streamMessage(createStreamingReply('Half'));
    await saveMessage({ ...createStreamingReply('Whole'), status: 'done' });
    await vi.advanceTimersByTimeAsync(2_000);
    await phone.restart();
    expect((await readMessages('a'))[1]).toMatchObject({ content: 'Whole', status: 'done' });
  });

  it('is left running at launch when a server writes it', async () => {
    await saveMessage(createStreamingReply('On the server'), { remote: true });
    await phone.restart();
    expect((await readMessages('a'))[1]?.status).toBe('streaming');
  });

  it('writes nothing once its owner is deleted', async () => {
    streamMessage(createStreamingReply('Late'));
    owners.remove('a', 'b');
    await vi.advanceTimersByTimeAsync(2_000);
    await saveMessage(createStreamingReply('Later'));
    expect([...phone.records.keys()]).toEqual(['format']);
  });
});

describe('versions', () => {
  beforeEach(() => appendMessages('a', createNumberedMessages('a', 45)));

  it('keep all that followed the message that was replaced', async () => {
    await addVersion('a', 'm2', [createPrompt('a', 'edited'), createReply('a', 'answer')]);
    await appendMessages('a', [createPrompt('a', 'more')]);
    await phone.restart();
    await openView('a').loaded;
    expect(getContents(getView()?.messages)).toEqual(['m0', 'm1', 'edited', 'answer', 'more']);
    expect(getView()?.versions).toEqual({ edited: { index: 1, count: 2 } });

    await showVersion('a', 'edited', 0);
    expect(getView()?.messages).toEqual(createNumberedMessages('a', 45));
    await showVersion('a', 'm2', 1);
    expect(await readContents()).toEqual(['m0', 'm1', 'edited', 'answer', 'more']);
  });

  it('nest', async () => {
    await addVersion('a', 'm44', [createPrompt('a', 'second')]);
    await addVersion('a', 'second', [createPrompt('a', 'third')]);
    await addVersion('a', 'm0', [createPrompt('a', 'fresh start')]);
    await showVersion('a', 'fresh start', 0);
    await openView('a', 'm0').loaded;
    expect(getView()?.versions).toEqual({
      m0: { index: 0, count: 2 },
      third: { index: 2, count: 3 },
    });
  });

  it('give way to the one before when their messages are removed', async () => {
    await addVersion('a', 'm2', [createPrompt('a', 'edited'), createStreamingReply('')]);
    await removeMessages('a', ['edited', 'reply']);
    await openView('a', 'm0').loaded;
    expect(getView()).toMatchObject({ messages: createNumberedMessages('a', 45) });
    expect(getView()?.versions).toEqual({});
  });
});

describe('damage', () => {
  beforeEach(() => appendMessages('a', createNumberedMessages('a', 23)));

  it('to one message makes it a placeholder, and keeps its bytes and its neighbours', async () => {
    const key = '1/messages/a/1';
    phone.records.set(key, phone.records.get(key)!.replace('"content":"m21"', '"content":%%'));
    await appendMessages('a', [createPrompt('a', 'next')]);

    const messages = (await readMessages('a')).slice(20);
    expect(getContents(messages)).toEqual(['m20', '', 'm22', 'next']);
    expect(messages[1]).toMatchObject({ id: 'm21', fault: { code: 'unreadable' } });
    expect(phone.records.get(key)).toContain('"content":%%');
  });

  it('to the outline loses no message', async () => {
    await saved();
    phone.records.set('1/messages/a/outline', '[{"it');
    expect(await readMessages('a')).toEqual(createNumberedMessages('a', 23));
  });
});
