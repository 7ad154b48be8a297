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

/** Reads the catalog versions and busy state of `rows` once, for the function that it returns. */
export async function createDescriber(
  { catalog, pool, models, publicUrl }: Surroundings,
  activity: Activity,
  rows: AgentRow[],
): Promise<(row: AgentRow) => Agent> {
  const bundleIds = rows.filter((row) => row.definition.type === 'bundle').map(({ id }) => id);
  const [entries, busyIds] = await Promise.all([
    catalog.findEntries(bundleIds),
    activity.busyIds(),
  ]);
  const catalogVersions = new Map(entries.map(({ id, agent }) => [id, agent.version]));

  return (row) => {
    const { id, definition } = row;
    const profile = profileOf(id, definition);
    const hosted = profile.kind === 'hosted';
    const bundleId = definition.type === 'bundle' ? id : null;
    const catalogVersion = catalogVersions.get(id);
    const latestVersion =
      catalogVersion && isNewer(catalogVersion, profile.version) ? catalogVersion : profile.version;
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
