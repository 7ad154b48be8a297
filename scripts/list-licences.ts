import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './expo';

const BUNDLE_DIRECTORY = join(ROOT, '.build/phones');
const OUTPUT_PATH = join(ROOT, 'src/features/settings/model/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)\b/i;

interface Manifest {
  name: string;
  license?: string;
}

const readJson = (...path: string[]): unknown => JSON.parse(readFileSync(join(...path), 'utf8'));

/** Reads the source maps of the exported phone bundles, so build tools are excluded. */
function listBundledPackageDirectories(): string[] {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => (readJson(BUNDLE_DIRECTORY, file) as { sources: string[] }).sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

/** Removes hard line breaks, so that the text wraps to the screen's width. */
function readLicenceParagraphs(directory: string): string[] {
  return readdirSync(directory)
    .filter((file) => LICENCE_FILE_PATTERN.test(file))
    .flatMap((file) => readFileSync(join(directory, file), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const packagesByName = new Map(
  [...new Set(listBundledPackageDirectories())].sort().map((directory) => {
    const { name, license } = readJson(ROOT, directory, 'package.json') as Manifest;
    if (!license) throw new Error(`${name} states no licence.`);
    return [name, { name, licence: license, text: readLicenceParagraphs(join(ROOT, directory)) }];
  }),
);
const packages = [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [...new Set(packages.flatMap(({ text }) => text))];
const libraries = packages.map(({ text, ...library }) => ({
  ...library,
  paragraphs: text.map((paragraph) => paragraphs.indexOf(paragraph)),
}));

writeFileSync(OUTPUT_PATH, JSON.stringify({ libraries, paragraphs }));
console.log(`Listed the licences of ${libraries.length} libraries.`);
