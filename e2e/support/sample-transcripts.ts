import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createMessage, type Message, type Step } from '@consort/engine/transcript';

import { ROOT } from '../../scripts/expo';

const START_TIME = Date.UTC(2026, 4, 12, 9, 30);

export const PNG_BASE64 = readFileSync(join(ROOT, 'assets/icon.png')).toString('base64');

export const createRequest = (content: string, fields?: Partial<Message>) =>
  createMessage({
    id: crypto.randomUUID(),
    ownerId: '',
    role: 'user',
    content,
    createdAt: START_TIME,
    ...fields,
  });

/** Creates a finished reply. Its `steps` precede its `content`. */
export const createReply = (content: string, fields?: Partial<Message>) =>
  createRequest(content, {
    role: 'assistant',
    status: 'done',
    endReason: 'answered',
    model: { provider: 'anthropic', modelId: 'claude-sonnet-4-6' },
    usage: { input: 2140, cachedInput: 1800, output: 312, reasoning: 0 },
    ...fields,
  });

export const createTextOutput = (text: string) => [{ type: 'text' as const, text }];

export const createStep = (fields: Partial<Step>): Step => ({
  id: crypto.randomUUID(),
  ownerId: '',
  seq: 0,
  round: 0,
  type: 'tool_call',
  targetId: null,
  input: {},
  output: null,
  status: 'ok',
  startedAt: START_TIME,
  endedAt: START_TIME + 2400,
  ...fields,
});

const FORECAST_STEP = createStep({
  name: 'get_forecast',
  source: 'Weather',
  input: { city: 'Lisbon', days: 1 },
  output: createTextOutput('{"sky":"sunny","high":21,"wind":"light after 4 pm"}'),
});

const DAY_PLAN = '- **Morning:** the covered market\n- **Afternoon:** the botanical garden';

const DELEGATE_STEP = createStep({
  id: 'delegation',
  type: 'delegate',
  name: 'Trip Planner',
  input: { message: 'Plan one relaxed day in Lisbon.' },
  output: createTextOutput(DAY_PLAN),
  endedAt: START_TIME + 8000,
  thread: {
    state: 'completed',
    messages: [
      createReply(DAY_PLAN, {
        role: 'agent',
        parentStepId: 'delegation',
        steps: [
          createStep({
            name: 'search_places',
            source: 'Places',
            input: { city: 'Lisbon' },
            output: createTextOutput('Covered market, botanical garden'),
          }),
        ],
      }),
    ],
  },
});

const LONG_NAME = 'synchronise_every_calendar_and_contact_list_with_the_shared_family_workspace';

/** Chats that together show each state of a stored transcript. */
export const SAMPLE_TRANSCRIPTS = {
  prose: [
    createRequest('What should I pack? Keep it **short**, like `packing.md`.'),
    createReply(
      [
        '## Packing for Lisbon',
        'Expect **mild days** and *cool* evenings. Check [the forecast](https://example.com/lisbon), and save the list as `packing.md`.',
        '- Clothes\n  1. A light jacket\n  2. Shoes for cobblestones, which get slippery in rain\n- Documents\n  - Passport',
        '### Before you leave',
        '- [x] Book the hotel\n- [ ] Buy a transit card',
        '> Tram 28 is quietest before nine.',
      ].join('\n\n'),
    ),
  ],
  code: [
    createRequest('Why does this fail?\n\n```js\nconst total = prices.reduce(add);\n```'),
    createReply(
      [
        '`reduce` throws on an empty array without a first value:',
        "```ts\n// An empty basket costs nothing.\nexport function sum(prices: number[]): number {\n  return prices.reduce((total, price) => total + price, 0);\n}\n\nconsole.log('Total', sum([]));\n```",
        'Then run:',
        '```\nnpm test\n```',
      ].join('\n\n'),
    ),
  ],
  tables: [
    createRequest('Compare the ways to get to Sintra.'),
    createReply(
      [
        '| Way | Good to know | Fare |\n|---|---|--:|\n| **Train** | Leaves Rossio every 20 minutes | $2.60 |\n| **Taxi** | Slow at rush hour, but goes to the gate | $38 |',
        'And the palaces:',
        '| Palace | Opens | Closes | Ticket | Walk from the station | Best time |\n|---|---|---|--:|---|---|\n| Pena | 9:30 | 18:30 | $22 | 50 minutes uphill | First entry |\n| Regaleira | 10:00 | 19:30 | $16 | 20 minutes | Late afternoon |',
      ].join('\n\n'),
    ),
  ],
  math: [
    createRequest('Solve $ax^2+bx+c=0$.'),
    createReply(
      [
        'For $a \\ne 0$, halve $\\frac{b}{a}$ and complete the square. The book costs $12, or $8 used.',
        '$$x_{1,2} = \\frac{-b \\pm \\sqrt{b^2-4ac}}{2a}$$',
        'The roots \\(x_1\\) and \\(x_2\\) are eigenvalues:',
        '\\[\\det\\begin{pmatrix} -x & 1 & 0 \\\\ -c & -b-x & 0 \\\\ 0 & 0 & 1 \\end{pmatrix} = \\underbrace{x^2+bx+c}_{0}\\]',
      ].join('\n\n'),
    ),
  ],
  scripts: [
    createRequest('ما هي خطة اليوم؟'),
    createReply(
      'الطقس **مشمس** في لشبونة اليوم.\n\n1. السوق المغطى\n2. الحديقة النباتية\n\n> שתהיה לך נסיעה טובה!\n\n请在**周五（含）**之前提交。',
    ),
  ],
  steps: [
    createRequest('Plan my day in Lisbon.'),
    createReply('It will be **sunny and 21 °C**, so start at the market and end in the garden.', {
      steps: [
        createStep({
          type: 'reasoning',
          output: createTextOutput(
            'I need the weather and a plan, so I will ask for both at once.',
          ),
        }),
        FORECAST_STEP,
        DELEGATE_STEP,
      ],
    }),
  ],
  failures: [
    createRequest('Sync everything.'),
    createReply('Nothing could be synced.', {
      steps: [
        createStep({
          name: LONG_NAME,
          source: 'Family workspace',
          input: { [LONG_NAME]: LONG_NAME },
          status: 'failed',
          failure: 'timeout',
        }),
        createStep({
          name: 'read_file',
          source: 'Files',
          input: { path: 'notes.txt' },
          status: 'failed',
          failure: 'error',
          output: createTextOutput('No such file: notes.txt'),
        }),
        createStep({ name: 'send_mail', source: 'Mail', status: 'failed', failure: 'denied' }),
        createStep({
          name: 'append_log',
          source: 'Files',
          status: 'failed',
          failure: 'outcome_unknown',
        }),
        createStep({
          type: 'delegate',
          name: 'Household Calendar and Contacts Synchronisation Assistant',
          input: { message: 'Sync the calendars.' },
          status: 'failed',
          failure: 'error',
          fault: { code: 'unreachable' },
        }),
      ],
    }),
  ],
  files: [
    createRequest('Draw a logo and write the brief.', {
      notes: [{ id: 'note', title: 'Brand voice', body: '# Voice\n\nCalm and **plain**.' }],
      attachments: [
        { fileId: null, name: 'sketch.pdf', mediaType: 'application/pdf', size: 48_000 },
      ],
    }),
    createReply(
      'Both are above. An older logo:\n\n![Logo from 2019](https://images.example.com/logo.png)',
      {
        steps: [
          createStep({
            name: 'draw_logo',
            source: 'Studio',
            output: [
              { type: 'file', name: 'logo.png', mediaType: 'image/png', base64: PNG_BASE64 },
              {
                type: 'file',
                name: 'brief.txt',
                mediaType: 'text/plain',
                base64: btoa('Calm and plain.'),
              },
            ],
          }),
        ],
      },
    ),
  ],
  endings: [
    createRequest('Tell me a story.'),
    createReply('Once upon a', { status: 'cancelled', endReason: 'stopped', usage: undefined }),
    createRequest('Go on.'),
    createReply('There was a lighthouse keeper who', {
      endReason: 'output_limit',
      shortening: { messagesLeftOut: 14, resultsShortened: 2 },
    }),
  ],
} satisfies Record<string, Message[]>;
