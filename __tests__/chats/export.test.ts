import type { Message, Step } from '@consort/engine/transcript';
import { beforeEach, expect, it } from 'vitest';

import { shareTranscript } from '@/features/chats';
import { appendMessages } from '@/services/storage';

import type { MemoryPhone } from '../../dev/memory';
import { startOfflineApp } from '../support/app-state';
import { seedChat } from '../support/chats';
import { createReply } from '../support/stored-messages';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
  await seedChat('chat', ['Question']);
});

async function exportWithReply(content: string, fields?: Partial<Message>) {
  await appendMessages('chat', [createReply('chat', content, fields)]);
  await shareTranscript('chat', 'Trip');
  return phone.shared[0]!.bytes.toString();
}

it('exports each message under its author', async () => {
  const markdown = await exportWithReply('**Answer**', {
    model: { provider: 'openai', modelId: 'gpt' },
  });
  expect(markdown).toMatch(
    /^# Trip\n\n## You · .+\n\nQuestion\n\n## gpt · .+\n\n\*\*Answer\*\*\n$/,
  );
});

it('exports a delegation and its sub-thread as a block quote', async () => {
  const step: Step = {
    id: 'step',
    ownerId: 'Answer',
    seq: 0,
    round: 0,
    type: 'delegate',
    targetId: 'planner',
    name: 'Planner',
    input: null,
    output: null,
    status: 'ok',
    startedAt: 1,
    endedAt: 2,
    thread: { state: 'completed', messages: [createReply('chat', 'Take the tram')] },
  };
  expect(await exportWithReply('Answer', { steps: [step] })).toContain(
    '> **Agent: Planner**\n>\n> Take the tram',
  );
});

it('closes a code fence that a stopped reply left open', async () => {
  const markdown = await exportWithReply('```js\nrun(', {
    status: 'cancelled',
    endReason: 'stopped',
  });
  expect(markdown).toContain('run(\n```\n\n*This reply was not finished.*');
});

it.each([
  ['../a/b: "c"?', 'a b c.md'],
  ['???', 'Consort.md'],
  ['[Draft] plan', 'Draft plan.md'],
  ['旅'.repeat(100), `${'旅'.repeat(60)}.md`],
])('turns the title %j into a safe file name', async (title, expectedName) => {
  await shareTranscript('chat', title);
  expect(phone.shared[0]?.name).toBe(expectedName);
});
