import {
  filterBatches,
  groupIntoBatches,
  interleaveBatches,
} from '../../../frontend/src/services/offlineDatabase/chunkBatches.js';

const createChunks = (kinds) => kinds.map((kind, index) => ({ id: index + 1, kind }));
const listIds = (batches) => batches.map((batch) => batch.map(({ id }) => id));

const CHUNKS = createChunks(['games', 'games', 'index', 'names', ...Array(10).fill('players')]);

test('only players share a batch, eight chunks at most', () => {
  const chunks = [...CHUNKS, { id: 15, kind: 'removedPlayers' }];
  expect(groupIntoBatches(chunks).map(({ length }) => length)).toEqual([1, 1, 1, 1, 8, 2, 1]);
});

test('batches of players are spread evenly, and keep their order', () => {
  const batches = interleaveBatches(groupIntoBatches(CHUNKS));
  expect(batches.map(([{ id }]) => id)).toEqual([1, 5, 2, 3, 13, 4]);
});

test('a removal stays between the versions of the players', () => {
  const chunks = createChunks(['games', 'index', 'names', 'players', 'removedPlayers', 'players']);
  const ids = listIds(interleaveBatches(groupIntoBatches(chunks))).flat();
  expect(ids.filter((id) => id >= 4)).toEqual([4, 5, 6]);
});

test('a resumed batch has only its missing chunks', () => {
  expect(listIds(filterBatches(groupIntoBatches(CHUNKS), CHUNKS.slice(10)))).toEqual([
    [11, 12],
    [13, 14],
  ]);
});
