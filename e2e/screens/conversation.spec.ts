import { hang, RUNS_UNASKED } from '../../dev/stand-ins/companion';
import { hold } from '../../dev/stand-ins/provider';
import { attachFiles, createPhotoFile, createTextFile, PDF_FILE } from '../support/attachments';
import {
  chooseChatMenuItem,
  chooseModel,
  chooseReplyMenuItem,
  closeSheet,
  enableParticipants,
  getMessageInput,
  getSendButton,
  getStopButton,
  getThread,
  openNewChat,
  openParticipants,
  sendAndWait,
  sendMessage,
  startChat,
  waitForTurnEnd,
} from '../support/chat';
import { getButton } from '../support/controls';
import { addNote } from '../support/notes';
import { addEndpoint, addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

const LONG_NAME = 'Quarterly supplier invoice reconciliation and reporting assistant';

test('a chat with no key and no server', async ({ page, look }) => {
  await openNewChat(page);
  await look('chat-no-key');
  await openParticipants(page);
  await look('chat-participants-empty');
  await page.goto('/chats/unknown');
  await expect(page.getByText('This chat is no longer on this device')).toBeVisible();
  await look('chat-missing');
});

test('a conducted chat', async ({ page, provider, companion, look }) => {
  companion.addAgent({
    id: 'invoices',
    name: LONG_NAME,
    kind: 'a2a',
    remoteHost: 'agents.example.com',
  });
  const toolNames = ['list_events', 'find_event', 'get_event', 'list_calendars'];
  companion.addToolServer({
    id: 'calendar',
    name: 'Calendar',
    tools: [
      {
        name: 'add_event',
        description: 'Adds an event to your calendar.',
        handler: (_, { signal }) => hang(signal),
      },
      ...toolNames.map((name) => ({ name, annotations: RUNS_UNASKED })),
    ],
  });
  await addKey(page);
  await addServer(page, companion);
  await openNewChat(page);
  await enableParticipants(page, 'Trip Planner', 'Weather', 'Calendar');
  await look('chat-empty');

  provider.script({
    text: 'I will check the weather and ask for a plan.',
    calls: [
      { tool: 'get_forecast', args: { city: 'Lisbon' } },
      { tool: 'trip_planner', args: { message: 'Plan a day in Lisbon.' } },
    ],
  });
  await sendAndWait(page, 'Plan a day out in Lisbon.');
  await look('chat-answered');

  provider.script({
    calls: [{ tool: 'add_event', args: { title: 'Botanical garden', start: '14:00' } }],
  });
  await sendMessage(page, 'Put the garden in my calendar.');
  await expect(getButton(page, 'Always allow')).toBeVisible();
  await look('chat-approval');
  await getButton(page, 'Always allow').click();
  await getStopButton(page).click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await getMessageInput(page).pressSequentially('Ask @');
  await look('chat-stopped-with-mentions');

  await openParticipants(page);
  await look('chat-participants');
  await getButton(page, 'Choose tools').click();
  await look('chat-tools');
});

test('the composer and its banners', async ({ page, context, provider, look }) => {
  await addNote(page, LONG_NAME, 'Net 30 days.');
  await startChat(page, 'openrouter');
  await getButton(page, 'Attach a note').click();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await closeSheet(page);
  await attachFiles(page, 'PDF or text file', [
    await createPhotoFile(page),
    PDF_FILE,
    createTextFile('Empty.txt', ''),
  ]);
  await getMessageInput(page).fill(
    'Compare the lease with my note, and tell me whether the photo shows the same plot.',
  );
  await look('chat-composer-full');

  await getButton(page, 'Dismiss').click();
  await context.setOffline(true);
  await getSendButton(page).click();
  await look('chat-offline');

  await context.setOffline(false);
  provider.script({
    httpError: { status: 429, message: 'Rate limit exceeded: 20 requests per minute.' },
  });
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('Too many requests');
  await look('chat-provider-refusal');

  const pause = hold();
  provider.script({
    text: [
      'The lease and your note agree on **net 30 days**.\n\nThe photo',
      pause,
      ' shows a hill.',
    ],
  });
  await getButton(page, 'Retry').click();
  await expect(getThread(page).getByText('The photo', { exact: true })).toBeVisible();
  await look('chat-streaming');
  pause.release();
  await waitForTurnEnd(page);
  await getButton(page, 'Edit message').click();
  await look('chat-editing');
});

test('versions, menus and sheets', async ({ page, provider, look }) => {
  await addEndpoint(page, provider.baseUrlOf('custom'));
  await startChat(page);
  provider.script(
    'Water it weekly.',
    'Water it when the top of the soil is dry.\n\nKeep it out of direct sun.',
  );
  await sendAndWait(page, 'How do I care for a fern?');
  await getButton(page, 'Regenerate').click();
  await expect(page.getByText('2/2')).toBeVisible();
  await chooseReplyMenuItem(page, 'Quote');
  await look('chat-quote-picker');
  await getButton(page, 'Keep it out of direct sun.').click();
  await look('chat-versions-and-quote');

  await getButton(page, 'More for this reply').click();
  await look('chat-reply-menu');
  await closeSheet(page);
  await getButton(page, 'Context and cost').click();
  await look('chat-usage');
  await closeSheet(page);
  await chooseModel(page, 'Claude Haiku 4.5');
  await look('chat-cloud-question');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Chat menu').click();
  await look('chat-menu');
  await closeSheet(page);
  await chooseChatMenuItem(page, 'Instructions and effort');
  await look('chat-instructions');
});
