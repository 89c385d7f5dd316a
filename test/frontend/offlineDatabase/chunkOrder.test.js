import { interleaveChunks } from '../../../frontend/src/services/offlineDatabase/chunkOrder.js';

test('table chunks are spread evenly, and keep their order', () => {
  const kinds = ['games', 'games', 'index', 'index', 'names', 'players'];
  const chunks = kinds.map((kind, index) => ({ id: index + 1, kind }));
  expect(interleaveChunks(chunks).map(({ id }) => id)).toEqual([1, 5, 2, 3, 6, 4]);
});
