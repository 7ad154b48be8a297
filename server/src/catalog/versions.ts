import semver from 'semver';

const UNVERSIONED = '0.0.0+';
/** `semver.coerce` alone would also take a number out of a commit hash, a date or `1.2.3.4`. */
const VERSION = /^v?\d+((\.\d+){1,2}([-+].+)?)?$/i;

/** Normalizes `v2`, `1.10` and the like. Without a semantic version, `digest` is the version. */
export function parseVersion(declared: string | undefined, digest: string): string {
  const text = declared?.trim().match(VERSION)?.[0];
  const version = semver.coerce(text?.replace(/\b0+(?=\d)/g, ''), { includePrerelease: true });
  return version?.version ?? UNVERSIONED + digest.slice(0, 8);
}

export function isNewer(latest: string, installed: string): boolean {
  return latest.startsWith(UNVERSIONED) ? latest !== installed : semver.gt(latest, installed);
}
