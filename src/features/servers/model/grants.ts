import { splitId } from './ids';
import { agents, grants, toolServers } from './records';

export const allowAlways = (targetId: string): void => grants.put({ id: targetId });

export const revokeGrant = (targetId: string): void => grants.remove(targetId);

export function revokeServerGrants(serverId: string): void {
  for (const { id } of grants.all()) if (splitId(id).serverId === serverId) revokeGrant(id);
}

/** Whatever is installed later under the same id must ask for itself. */
export function revokeOrphanedGrants(): void {
  const hasTarget = (targetId: string) =>
    !!agents.get(targetId) || toolServers.all().some(({ id }) => targetId.startsWith(`${id}/`));
  for (const { id } of grants.all()) if (!hasTarget(id)) revokeGrant(id);
}
