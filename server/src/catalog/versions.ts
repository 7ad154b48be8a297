import semver from 'semver';

const UNVERSIONED = '0.0.0+';

/** Reads `v2`, `1.10` and the like as semantic versions. With none, the content stands for it. */
export function versionOf(stated: string | undefined, digest: string): string {
  const version = semver.coerce(stated?.replace(/\b0+(?=\d)/g, ''), { includePrerelease: true });
  return version?.version ?? UNVERSIONED + digest.slice(0, 8);
}

export function isNewer(latest: string, installed: string): boolean {
  return latest.startsWith(UNVERSIONED) ? latest !== installed : semver.gt(latest, installed);
}
