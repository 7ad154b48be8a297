import type { Bundle } from '@consort/protocol';

import { i18n } from '@/i18n';

import type { StoredAgent } from './records';

const t = i18n.getFixedT(null, 'servers');

/** The server reports `0.0.0+<content hash>` for a bundle that declares no version. */
const isDeclaredVersion = (version: string) => !!version && !version.startsWith('0.0.0+');

export const formatVersion = (version: string): string =>
  isDeclaredVersion(version) ? t('version', { version }) : t('noVersion');

export const formatUpdateLabel = ({ latestVersion: version }: StoredAgent): string =>
  isDeclaredVersion(version) ? t('agent.updateTo', { version }) : t('agent.update');

export function formatBundleTools({ toolServers }: Pick<Bundle, 'toolServers'>): string {
  const names = toolServers.flatMap(
    ({ name, tools }) => tools ?? t('catalog.allToolsOf', { name }),
  );
  return names.length > 0 ? names.join(', ') : t('catalog.noTools');
}

/** The tool count where the bundle lists every tool, and otherwise the tool servers' names. */
export function summarizeBundleTools({ toolServers }: Pick<Bundle, 'toolServers'>): string {
  if (toolServers.some(({ tools }) => tools === null)) {
    return t('catalog.toolsFrom', { names: toolServers.map(({ name }) => name).join(', ') });
  }
  const count = toolServers.flatMap(({ tools }) => tools).length;
  return count > 0 ? t('tools.count', { count }) : t('catalog.noTools');
}
