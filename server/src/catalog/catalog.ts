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

type Readings = Map<string, Findings>;

/** The bundles in these folders. Where two folders have one id, the later folder's counts. */
export function createCatalog(roots: string[]) {
  /** By a bundle's list of files with their sizes and times, so only what changed is read again. */
  let earlier: Readings = new Map();

  function examine(source: Source | Unreadable, readings: Readings): Findings {
    if (source instanceof Unreadable) return { entries: [], skipped: [source] };
    let key: string | undefined;
    let findings: Findings;
    try {
      const listed = listFiles(source);
      key = JSON.stringify([source, listed]);
      findings = earlier.get(key) ?? readBundle(source, readFiles(source, listed));
    } catch (error) {
      const path = join(source.folder, source.agentFile ?? '');
      findings = { entries: [], skipped: [Unreadable.from(error, path)] };
    }
    if (key) readings.set(key, findings);
    return findings;
  }

  async function scan(root: string, readings: Readings) {
    const shown = (path: string) => relative(dirname(root), path);
    const entries = new Map<string, CatalogEntry>();
    const skipped: Catalog['skipped'] = [];
    const skip = (path: string, reason: string) => skipped.push({ path: shown(path), reason });
    let sliceEnd = performance.now() + SLICE_MS;
    for (const source of discover(root)) {
      const findings = examine(source, readings);
      for (const { path, message } of findings.skipped) skip(path, message);
      for (const entry of findings.entries) {
        const first = entries.get(entry.id);
        if (first) skip(entry.path, `${shown(first.path)} has the id ${entry.id} already.`);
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
    const readings: Readings = new Map();
    const scans = [];
    for (const root of roots) scans.push(await scan(root, readings));
    earlier = readings;
    return {
      entries: new Map(scans.flatMap(({ entries }) => [...entries])),
      skipped: scans.flatMap(({ skipped }) => skipped),
    };
  });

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

  return { read, snapshot };
}

export type BundleCatalog = ReturnType<typeof createCatalog>;
