import { readdirSync } from 'node:fs';

import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { seedRecords } from './seed-records';

const ROUTES_DIRECTORY = './src/app';
const WAIT_OPTIONS = { timeout: 20_000 };

/** Each route's file, a URL that opens it, and text that its screen renders. */
const ROUTE_CASES = [
  ['index', '/', 'Plan my day'],
  ['[...unknown]', '/no/such/route', 'Nothing is at this link'],
  ['pair', '/pair?url=https%3A%2F%2Fother.example&token=sample', 'Connect'],
  ['(tabs)/chats', '/chats', 'Plan my day'],
  ['chats/[id]/index', '/chats/chat', 'sample-model'],
  ['chats/[id]/instructions', '/chats/chat/instructions', 'Instructions and effort'],
  ['chats/archived', '/chats/archived', /archived/i],
  ['(tabs)/jobs', '/jobs', 'Morning brief'],
  ['jobs/new', '/jobs/new', 'New job'],
  ['jobs/[id]/index', '/jobs/job', /Dry at noon/],
  ['jobs/[id]/edit', '/jobs/job/edit', 'Edit job'],
  ['jobs/runs/[runId]', '/jobs/runs/run', 'Run again'],
  ['(tabs)/notes', '/notes', 'Seed order'],
  ['notes/new', '/notes/new', '0 characters'],
  ['notes/[id]', '/notes/note', '5 characters'],
  ['(tabs)/settings', '/settings', 'Show steps expanded'],
  ['settings/about/index', '/settings/about', /Privacy/],
  ['settings/about/licences', '/settings/about/licences', /MIT/],
  [
    'settings/about/licence',
    '/settings/about/licence?name=zustand',
    /Permission is hereby granted/,
  ],
  ['settings/data', '/settings/data', /ChatGPT/],
  ['settings/instructions', '/settings/instructions', 'Default instructions'],
  ['settings/keys/index', '/settings/keys', /7Q2M/],
  ['settings/keys/new', '/settings/keys/new?provider=openai', 'Test and save'],
  ['settings/model', '/settings/model?provider=anthropic&modelId=sample-model', 'Model settings'],
  ['settings/usage', '/settings/usage', '100 tokens'],
  ['settings/servers/index', '/settings/servers', 'Home server'],
  ['settings/servers/new', '/settings/servers/new', 'Connect'],
  ['settings/servers/[id]/index', '/settings/servers/server?tab=installed', 'Planner'],
  ['settings/servers/[id]/edit', '/settings/servers/server/edit', 'Edit server'],
  ['settings/servers/[id]/agent', '/settings/servers/server/agent?item=planner', 'Plans trips.'],
  [
    'settings/servers/[id]/custom-agent',
    '/settings/servers/server/custom-agent',
    'Write a custom agent',
  ],
  ['settings/servers/[id]/new-a2a-agent', '/settings/servers/server/new-a2a-agent', /A2A/],
  [
    'settings/servers/[id]/tool-server',
    '/settings/servers/server/tool-server?item=weather',
    /Returns a forecast/,
  ],
  [
    'settings/servers/[id]/new-tool-server',
    '/settings/servers/server/new-tool-server',
    /tool server/,
  ],
] as const;

const openUrl = (initialUrl: string) => renderRouter(ROUTES_DIRECTORY, { initialUrl });

/** A string outside <Text> is an error on a phone, but renders in a browser. */
function findStringsOutsideText() {
  const views = screen.root.findAll((node) => String(node.type) === 'View');
  return views.flatMap((view) => view.children.filter((child) => typeof child === 'string'));
}

const findTexts = (text: string | RegExp) => screen.findAllByText(text, {}, WAIT_OPTIONS);

beforeAll(seedRecords);

test('every route file has a test case', () => {
  const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => fileName.replace('.tsx', '').replaceAll('\\', '/'));
  expect(ROUTE_CASES.map(([routeName]) => routeName).sort()).toEqual(routeNames.sort());
});

test.each(ROUTE_CASES)('%s renders', async (_, url, expectedText) => {
  openUrl(url);
  expect(await findTexts(expectedText)).not.toHaveLength(0);
  expect(findStringsOutsideText()).toEqual([]);
});

test("a reply's markdown renders once the message list has a layout", async () => {
  openUrl('/jobs/runs/run');
  const messageList = await screen.findByLabelText('Messages', {}, WAIT_OPTIONS);
  fireEvent(messageList.findByType(ScrollView), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });
  expect(await findTexts('Friday')).toHaveLength(1);
});

test('the participants sheet renders', async () => {
  openUrl('/chats/chat');
  fireEvent.press(await screen.findByLabelText(/^Participants/, {}, WAIT_OPTIONS));
  expect(await findTexts('Weather')).toHaveLength(1);
});
