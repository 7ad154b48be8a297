import { describe, expect, test } from 'vitest';

import { validateFolderName } from '@/features/folders/model/folder';
import {
  flattenTree,
  getDescendants,
  getMoveDestinations,
  getTreeRowKey,
} from '@/features/folders/model/tree';

const createFolder = (id, parentId = null, fields = {}) => ({
  id,
  kind: 'notes' as const,
  name: id,
  parentId,
  collapsed: false,
  updatedAt: 0,
  ...fields,
});
const formatRows = (rows) => rows.map((row) => '-'.repeat(row.depth) + getTreeRowKey(row));
const getIds = (records) => records.map(({ id }) => id);

const folders = [
  createFolder('work'),
  createFolder('home'),
  createFolder('garden', 'home'),
  createFolder('seeds', 'garden'),
];
const items = [
  { id: 'loose', folderId: null },
  { id: 'beans', folderId: 'seeds' },
  { id: 'rent', folderId: 'home' },
];

describe('flattenTree', () => {
  test('lists folders by name before items, depth-first', () => {
    expect(formatRows(flattenTree(folders, items))).toEqual([
      'home',
      '-garden',
      '--seeds',
      '---beans',
      '-rent',
      'work',
      'loose',
    ]);
  });

  test('omits the descendants of a collapsed folder', () => {
    const rows = flattenTree(folders, items, ({ id }) => id !== 'home');
    expect(formatRows(rows)).toEqual(['home', 'work', 'loose']);
  });

  test('counts the nested items of a collapsed folder', () => {
    expect(flattenTree(folders, items, () => false)[0]).toMatchObject({ itemCount: 2 });
  });

  test('lists records with a dangling parent id at the top level', () => {
    const rows = flattenTree(
      [createFolder('orphan', 'missing')],
      [{ id: 'note', folderId: 'missing' }],
    );
    expect(formatRows(rows)).toEqual(['orphan', 'note']);
  });

  test('lists each folder of a cycle once', () => {
    const rows = flattenTree([createFolder('a', 'b'), createFolder('b', 'a')], []);
    expect(formatRows(rows)).toEqual(['a', '-b']);
  });
});

test('getDescendants returns nested folders and items only', () => {
  const descendants = getDescendants('garden', folders, items);
  expect(getIds(descendants.folders)).toEqual(['seeds']);
  expect(getIds(descendants.items)).toEqual(['beans']);
});

test('a folder cannot move into itself or its descendants', () => {
  expect(getIds(getMoveDestinations('garden', folders))).toEqual(['work', 'home']);
});

test.each([
  ['an empty name', { name: '' }, 'empty'],
  ['81 characters', { name: 'x'.repeat(81) }, 'tooLong'],
  ['80 emoji', { name: '🌱'.repeat(80) }, undefined],
  ["a sibling's name in another case", { name: 'WORK' }, 'taken'],
  ['a name used under another parent', { name: 'garden' }, undefined],
  ['a name used by another kind of folder', { name: 'work', kind: 'jobs' }, undefined],
])('validateFolderName with %s', (_, fields, expectedCode) => {
  expect(validateFolderName(createFolder('new', null, fields), folders)).toBe(expectedCode);
});
