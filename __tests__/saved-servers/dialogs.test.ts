import { beforeEach, expect, test, vi } from 'vitest';

import { askForToken } from '@/features/servers';
import { agents, servers } from '@/features/servers/model/records';
import { askToRemoveServer, askToUninstall } from '@/features/servers/model/removals';
import type { Dependant, Leftover } from '@/services/lifecycle';
import { askForText, askToConfirm } from '@/ui';

import { startAppWithServer } from './fixture';

vi.mock('@/ui', () => ({ askForText: vi.fn(), askToConfirm: vi.fn() }));

const confirmDialog = vi.mocked(askToConfirm);

const createDependants = (kind: Dependant['kind'], count: number) =>
  Array.from({ length: count }, (_, index) => ({ kind, name: `${kind} ${index}` }));

beforeEach(() => void vi.resetAllMocks());

test('the removal dialog names every job and counts the chats that do not fit', async () => {
  const jobs = createDependants('job', 10);
  await startAppWithServer({ dependantsOf: () => [...createDependants('chat', 3), ...jobs] });
  await askToRemoveServer(servers.get('home')!);
  expect(confirmDialog.mock.lastCall?.[0].items).toEqual([
    ...jobs.map(({ name }) => `Job: ${name}`),
    '3 more chats',
  ]);
});

test("uninstalling looks up dependants by the agent's server and id", async () => {
  const dependantsOf = vi.fn(() => []);
  await startAppWithServer({ dependantsOf });
  await askToUninstall(agents.get('home:trip-planner')!);
  expect(dependantsOf).toHaveBeenCalledWith({
    kind: 'agent',
    serverId: 'home',
    id: 'trip-planner',
  });
});

test('cancelling the removal of a server deletes no schedule', async () => {
  const leaveServer = vi.fn();
  await startAppWithServer({ leaveServer });
  confirmDialog.mockResolvedValue(false);
  await askToRemoveServer(servers.get('home')!);
  expect(leaveServer).not.toHaveBeenCalled();
});

test('schedules that could not be deleted need a second confirmation that names them', async () => {
  const schedule: Leftover = { kind: 'schedule', name: 'Morning briefing', serverId: 'home' };
  await startAppWithServer({ leaveServer: () => Promise.resolve([schedule]) });
  confirmDialog.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await askToRemoveServer(servers.get('home')!);
  expect(confirmDialog.mock.lastCall?.[0].items).toEqual(['Morning briefing']);
  expect(servers.get('home')).toBeDefined();
});

test('concurrent token prompts for one server share one dialog', async () => {
  await startAppWithServer();
  await Promise.all([askForToken('home'), askForToken('home')]);
  expect(askForText).toHaveBeenCalledOnce();
});
