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
import { contents, numbered, replied, said } from '../support/stored-messages';

const owners = defineCollection({
  name: 'owners',
  schema: z.object({ id: z.string() }),
  ownsMessages: true,
});

const stored = async () => contents(await readMessages('a'));
const view = () => useViews.getState().a;
const live = (content: string) => replied('a', content, { id: 'reply', status: 'streaming' });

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
  const messages = numbered('a', 5_000).with(
    2_500,
    said('a', '长🌱'.repeat(66_667), { id: 'long' }),
  );
  beforeEach(() => appendMessages('a', messages));

  it('is not read at launch, opens at its newest page and loads older ones on demand', async () => {
    const reads = recordReads();
    await phone.restart();
    expect(reads).toEqual([]);

    await openView('a').loaded;
    expect(reads).toHaveLength(2);
    expect(view()).toMatchObject({
      status: 'ready',
      hasOlder: true,
      messages: messages.slice(-20),
    });

    while (view()?.hasOlder) await loadOlderMessages('a');
    expect(view()?.messages).toEqual(messages);
  });

  it('opens as far back as a given message', async () => {
    await openView('a', 'm4905').loaded;
    expect(view()?.messages[0]?.id).toBe('m4900');
  });

  it('changes only the live message on a new token', async () => {
    await openView('a').loaded;
    await appendMessages('a', [live('')]);
    const before = view()?.messages ?? [];
    streamMessage(live('One'));
    expect(view()?.messages.filter((message, at) => message !== before[at])).toEqual([live('One')]);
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
    expect(view()?.status).toBe('failed');
    phone.faults = {};
    await loadOlderMessages('a');
    expect(view()).toMatchObject({ status: 'ready', messages: messages.slice(-20) });
  });
});

describe('a streaming reply', () => {
  beforeEach(async () => {
    vi.useFakeTimers();
    await appendMessages('b', numbered('b', 3));
    await appendMessages('a', [said('a', 'Count'), live('')]);
  });

  it('loses at most its last second in a crash, and comes back as interrupted', async () => {
    for (let tenth = 1; tenth <= 205; tenth++) {
      streamMessage(live(String(tenth)));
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
    streamMessage(live('So far'));
    phone.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);
    await phone.restart();
    expect(await stored()).toEqual(['Count', 'So far']);
  });

  it('is not put back to an older state by a save that was waiting', async () => {
    streamMessage(live('Half'));
    await saveMessage({ ...live('Whole'), status: 'done' });
    await vi.advanceTimersByTimeAsync(2_000);
    await phone.restart();
    expect((await readMessages('a'))[1]).toMatchObject({ content: 'Whole', status: 'done' });
  });

  it('is left running at launch when a server writes it', async () => {
    await saveMessage(live('On the server'), { remote: true });
    await phone.restart();
    expect((await readMessages('a'))[1]?.status).toBe('streaming');
  });

  it('writes nothing once its owner is deleted', async () => {
    streamMessage(live('Late'));
    owners.remove('a', 'b');
    await vi.advanceTimersByTimeAsync(2_000);
    await saveMessage(live('Later'));
    expect([...phone.records.keys()]).toEqual(['format']);
  });
});

describe('versions', () => {
  beforeEach(() => appendMessages('a', numbered('a', 45)));

  it('keep all that followed the message that was replaced', async () => {
    await addVersion('a', 'm2', [said('a', 'edited'), replied('a', 'answer')]);
    await appendMessages('a', [said('a', 'more')]);
    await phone.restart();
    await openView('a').loaded;
    expect(contents(view()?.messages)).toEqual(['m0', 'm1', 'edited', 'answer', 'more']);
    expect(view()?.versions).toEqual({ edited: { index: 1, count: 2 } });

    await showVersion('a', 'edited', 0);
    expect(view()?.messages).toEqual(numbered('a', 45));
    await showVersion('a', 'm2', 1);
    expect(await stored()).toEqual(['m0', 'm1', 'edited', 'answer', 'more']);
  });

  it('nest', async () => {
    await addVersion('a', 'm44', [said('a', 'second')]);
    await addVersion('a', 'second', [said('a', 'third')]);
    await addVersion('a', 'm0', [said('a', 'fresh start')]);
    await showVersion('a', 'fresh start', 0);
    await openView('a', 'm0').loaded;
    expect(view()?.versions).toEqual({ m0: { index: 0, count: 2 }, third: { index: 2, count: 3 } });
  });

  it('give way to the one before when their messages are removed', async () => {
    await addVersion('a', 'm2', [said('a', 'edited'), live('')]);
    await removeMessages('a', ['edited', 'reply']);
    await openView('a', 'm0').loaded;
    expect(view()).toMatchObject({ messages: numbered('a', 45) });
    expect(view()?.versions).toEqual({});
  });
});

describe('damage', () => {
  beforeEach(() => appendMessages('a', numbered('a', 23)));

  it('to one message makes it a placeholder, and keeps its bytes and its neighbours', async () => {
    const key = '1/messages/a/1';
    phone.records.set(key, phone.records.get(key)!.replace('"content":"m21"', '"content":%%'));
    await appendMessages('a', [said('a', 'next')]);

    const messages = (await readMessages('a')).slice(20);
    expect(contents(messages)).toEqual(['m20', '', 'm22', 'next']);
    expect(messages[1]).toMatchObject({ id: 'm21', fault: { code: 'unreadable' } });
    expect(phone.records.get(key)).toContain('"content":%%');
  });

  it('to the outline loses no message', async () => {
    await saved();
    phone.records.set('1/messages/a/outline', '[{"it');
    expect(await readMessages('a')).toEqual(numbered('a', 23));
  });
});
