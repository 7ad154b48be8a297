import type { JsonObject } from '@consort/engine/core';
import type { JobDefinition, JobStep, JobTarget } from '@consort/engine/jobs';
import { createMessage, type Message, type Step } from '@consort/engine/transcript';

export const VALUES = {
  now: Date.parse('2027-01-07T07:00:00Z'),
  timeZone: 'Europe/Berlin',
  lastSuccessAt: Date.parse('2027-01-05T07:00:00.250Z'),
};

export const TARGETS: JobTarget[] = [
  {
    id: 'weather/forecast',
    kind: 'tool',
    inputSchema: {
      type: 'object',
      required: ['city'],
      properties: {
        city: { type: 'string' },
        days: { $ref: '#/$defs/count' },
        hourly: { type: 'boolean' },
        heights: { type: 'array', items: { type: 'number' } },
        limit: { anyOf: [{ type: 'integer' }, { type: 'null' }] },
      },
      $defs: { count: { type: 'integer', minimum: 1 } },
    },
  },
  { id: 'editor', kind: 'agent' },
];

export const forecast = (args: JsonObject): JobStep => ({
  targetType: 'tool',
  targetId: 'weather/forecast',
  args,
});

export const edit = (message: string): JobStep => ({
  targetType: 'agent',
  targetId: 'editor',
  args: { message },
});

export const job = (fields: Partial<JobDefinition> = {}): JobDefinition => ({
  name: 'Morning brief',
  provider: 'groq',
  modelId: 'small',
  prompt: 'Brief me.',
  steps: [],
  ...fields,
});

export const callOf = (step: JobStep, fields: Partial<Step> = {}): Step => ({
  id: 'step',
  ownerId: 'reply',
  seq: 0,
  round: 0,
  type: step.targetType === 'agent' ? 'delegate' : 'tool_call',
  targetId: step.targetId,
  input: step.args,
  output: null,
  status: 'ok',
  startedAt: 0,
  endedAt: 1,
  ...fields,
});

export const message = (role: Message['role'], fields: Partial<Message>): Message =>
  createMessage({ id: role, ownerId: 'chat', role, createdAt: 0, status: 'done', ...fields });
