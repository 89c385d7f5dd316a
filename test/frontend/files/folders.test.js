import { listFolderEntries } from '../../../frontend/src/screens/files/folderEntries.js';
import {
  createNameComparator,
  flattenFolderTree,
  getFolderPath,
} from '../../../frontend/src/utils/folderTree.js';

const TREE = {
  folders: [
    { id: 'openings', parentId: null, updatedAt: 1 },
    { id: 'sicilian', parentId: 'openings', updatedAt: 2 },
    { id: 'najdorf', parentId: 'sicilian', updatedAt: 3 },
  ],
  files: [
    { id: 'club', folderId: null, gameCount: 2, updatedAt: 5 },
    { id: 'league', folderId: null, gameCount: 90, updatedAt: 4 },
    { id: 'french', folderId: 'openings', gameCount: 3, updatedAt: 6 },
    { id: 'poisonedPawn', folderId: 'najdorf', gameCount: 4, updatedAt: 7 },
  ],
};

test('a folder shows the games and latest change of everything within it', () => {
  expect(listFolderEntries(TREE, null, 'name')[0]).toMatchObject({
    id: 'openings',
    gameCount: 7,
    updatedAt: 7,
  });
});

test('folders precede files in any sort order', () => {
  expect(listFolderEntries(TREE, null, 'gameCount').map(({ id }) => id)).toEqual([
    'openings',
    'league',
    'club',
  ]);
});

test('a path runs from the top level down', () => {
  expect(getFolderPath(TREE.folders, 'najdorf').map(({ id }) => id)).toEqual([
    'openings',
    'sicilian',
    'najdorf',
  ]);
});

test('a collapsed folder hides its subfolders', () => {
  const rows = flattenFolderTree(TREE.folders, ({ id }) => id === 'openings');

  expect(rows.map(({ folder, depth }) => [folder.id, depth])).toEqual([
    ['openings', 0],
    ['sicilian', 1],
  ]);
});

test('numbers in names sort by value', () => {
  const files = [{ name: 'Round 10' }, { name: 'round 2' }].sort(createNameComparator('en'));

  expect(files).toEqual([{ name: 'round 2' }, { name: 'Round 10' }]);
});
