import { dirname, join, relative } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { Fault } from '@consort/engine/core';
import type { Catalog } from '@consort/protocol';

import { coalesce } from '../coalesce';
import { readBundle, type CatalogEntry, type Findings } from './bundle';
import { discover } from './discover';
import { listFiles, readFiles, Unreadable, type Source } from './source';

/** Files are read synchronously, which is several times faster, in slices of this length. */
const SLICE_MS = 5;
/** How long `findEntries` reuses the bundle locations of the last full scan. */
const LOCATION_TTL_MS = 30_000;

/** Keyed by a bundle's file paths, sizes and times, so only a changed bundle is parsed again. */
type FindingsCache = Map<string, Findings>;

/** The bundles under `roots`. Where two roots have the same id, the later one takes precedence. */
export function createCatalog(roots: string[]) {
  let cache: FindingsCache = new Map();
  let lastScan = { entries: new Map<string, CatalogEntry>(), expiresAt: 0 };

  /** Looks `source` up in `cache`, and stores the result in `nextCache`. */
  function readSource(source: Source | Unreadable, nextCache: FindingsCache): Findings {
    if (source instanceof Unreadable) return { entries: [], skipped: [source] };
    let key: string | undefined;
    let findings: Findings;
    try {
      const listed = listFiles(source);
      key = JSON.stringify([source, listed]);
      findings = cache.get(key) ?? readBundle(source, readFiles(source, listed));
    } catch (error) {
      const path = join(source.folder, source.agentFile ?? '');
      findings = { entries: [], skipped: [Unreadable.from(error, path)] };
    }
    if (key) nextCache.set(key, findings);
    return findings;
  }

  async function scanRoot(root: string, nextCache: FindingsCache) {
    const formatPath = (path: string) => relative(dirname(root), path);
    const entries = new Map<string, CatalogEntry>();
    const skipped: Catalog['skipped'] = [];
    const skipPath = (path: string, reason: string) =>
      skipped.push({ path: formatPath(path), reason });
    let sliceEnd = performance.now() + SLICE_MS;
    for (const source of discover(root)) {
      const findings = readSource(source, nextCache);
      for (const { path, message } of findings.skipped) skipPath(path, message);
      for (const entry of findings.entries) {
        const first = entries.get(entry.id);
        if (first)
          skipPath(entry.path, `${formatPath(first.path)} has the id ${entry.id} already.`);
        else entries.set(entry.id, entry);
      }
      if (performance.now() > sliceEnd) {
        await nextTurn();
        sliceEnd = performance.now() + SLICE_MS;
      }
    }
    return { entries, skipped };
  }

  /** The catalog as it is on disk now. */
  const read = coalesce(async () => {
    const nextCache: FindingsCache = new Map();
    const scans = [];
    for (const root of roots) scans.push(await scanRoot(root, nextCache));
    const entries = new Map(scans.flatMap((scan) => [...scan.entries]));
    cache = nextCache;
    lastScan = { entries, expiresAt: Date.now() + LOCATION_TTL_MS };
    return { entries, skipped: scans.flatMap(({ skipped }) => skipped) };
  });

  /**
   * Rereads only the bundles of `ids`, so its cost does not grow with the catalog. An edit shows at
   * once, and a bundle at a new path after the next full scan.
   */
  async function findEntries(ids: string[]): Promise<CatalogEntry[]> {
    if (ids.length === 0) return [];
    const { entries } = Date.now() < lastScan.expiresAt ? lastScan : await read();
    const knownEntries = ids.flatMap((id) => entries.get(id) ?? []);
    const paths = new Set(knownEntries.map(({ path }) => path));
    return [...new Set(knownEntries.map(({ source }) => source))]
      .flatMap((source) => readSource(source, cache).entries)
      .filter(({ path }) => paths.has(path));
  }

  /** An agent and its files from one reading, so that they agree even while the owner edits. */
  async function snapshot(id: string) {
    if (/[/\\]|\.\./.test(id)) {
      throw new Fault('invalid', 'bundleId: must be an id from the catalog, and not a path.');
    }
    const source = (await read()).entries.get(id)?.source;
    const files = source ? readFiles(source, listFiles(source)) : [];
    const entry = source && readBundle(source, files).entries.find((each) => each.id === id);
    if (!entry) throw new Fault('not_found', `The catalog has no bundle ${id}.`);
    return { agent: entry.agent, files };
  }

  return { read, findEntries, snapshot };
}

export type BundleCatalog = ReturnType<typeof createCatalog>;
