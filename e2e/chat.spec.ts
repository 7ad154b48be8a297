import { enableParticipants, getThread, openNewChat, sendAndWait } from './support/chat';
import { addKey } from './support/providers';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

test('the demo merges a tool call and a delegation into one answer', async ({
  page,
  companion,
}) => {
  await addKey(page);
  await addServer(page, companion);
  await openNewChat(page);
  await enableParticipants(page, 'Weather', 'Trip Planner');

  await sendAndWait(page, 'Plan a day out in Lisbon.');

  await expect(getThread(page).getByText('Here is what came back.')).toBeVisible();
  expect(companion.toolCalls).toMatchObject([{ tool: 'get_forecast', args: { city: 'Lisbon' } }]);
  expect(companion.delegations).toMatchObject([{ agentId: 'trip-planner' }]);
});
