import { toolNeedsApproval } from '@consort/engine/participants';
import type { Agent } from '@consort/protocol';

import { isNewer, type BundleCatalog } from '../catalog';
import type { ToolServerPool } from '../tool-servers';
import type { Activity } from './activity';
import { profileOf } from './definition';
import type { ModelWish } from './directory';
import { heldTools } from './held-tools';
import { statusOf } from './status';
import type { AgentRow } from './tables';

export interface Surroundings {
  catalog: BundleCatalog;
  pool: ToolServerPool;
  models: { problemWith(wish: ModelWish): string | null };
  publicUrl: () => string;
}

/** Looks once at the catalog and at who is busy, and gives a function that describes any agent. */
export async function describer(
  { catalog, pool, models, publicUrl }: Surroundings,
  activity: Activity,
): Promise<(row: AgentRow) => Agent> {
  const [{ entries }, busyIds] = await Promise.all([catalog.read(), activity.busyIds()]);

  return (row) => {
    const { id, definition } = row;
    const profile = profileOf(id, definition);
    const hosted = profile.kind === 'hosted';
    const bundleId = definition.type === 'bundle' ? id : null;
    const offered = bundleId && entries.get(bundleId)?.agent.version;
    const latestVersion = offered && isNewer(offered, profile.version) ? offered : profile.version;
    const updateAvailable = latestVersion !== profile.version;
    const { tools, problem } = heldTools(row, pool);
    const [status, statusReason = null] = statusOf(row, {
      problem: problem ?? (hosted ? models.problemWith(profile.model) : null),
      busy: busyIds.has(id),
      updateAvailable,
    });
    return {
      id,
      bundleId,
      name: profile.name,
      description: profile.description,
      kind: hosted ? 'custom' : 'a2a',
      version: profile.version,
      latestVersion,
      updateAvailable,
      status,
      statusReason,
      endpoint: `${publicUrl()}/a2a/${encodeURIComponent(id)}`,
      remoteHost: hosted ? null : new URL(profile.url).host,
      skills: profile.skills,
      needsApproval: tools.some(toolNeedsApproval),
      readOnly: hosted && tools.every(({ annotations }) => annotations?.readOnlyHint),
      definition: definition.type === 'custom' ? definition.agent : null,
    };
  };
}
