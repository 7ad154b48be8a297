import type { CompanionClient } from '@consort/protocol';
import { expect, vi } from 'vitest';

const POLL_OPTIONS = { timeout: 50_000, interval: 100 };

/** `expect.poll` with a timeout that covers a process start on a slow machine. */
export const pollValue = <Value>(getValue: () => Value) => expect.poll(getValue, POLL_OPTIONS);

/** Retries `assertion` until it passes. Unlike `pollValue`, it also works in hooks. */
export const waitForAssertion = <Value>(assertion: () => Value | Promise<Value>) =>
  vi.waitFor(assertion, POLL_OPTIONS);

export function waitForAgentStatus(client: CompanionClient, id: string, status: string) {
  return waitForAssertion(async () => {
    const agent = await client.agent(id);
    expect(agent.status, agent.statusReason ?? id).toBe(status);
    return agent;
  });
}

export function waitForToolServerStatus(client: CompanionClient, id: string, status: string) {
  return waitForAssertion(async () => {
    const toolServer = (await client.toolServers()).find((candidate) => candidate.id === id);
    expect(toolServer?.status, toolServer?.statusReason ?? id).toBe(status);
    return toolServer!;
  });
}

export async function installBundle(client: CompanionClient, bundleId: string) {
  const { id } = await client.addAgent({ bundleId });
  return waitForAgentStatus(client, id, 'online');
}
