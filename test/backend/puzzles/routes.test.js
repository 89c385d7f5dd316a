import { puzzles } from '../../../backend/db/schema/puzzles.js';
import { createPuzzleRow } from '../../support/puzzleRows.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function postAttempt(user, puzzleId, solved) {
  return user.post('/puzzles/attempts', {
    attempts: [{ puzzleId, solved, at: '2026-03-14T11:00:00.000Z' }],
  });
}

async function fetchPuzzles(user, query) {
  return (await user.get('/puzzles', { query })).body.puzzles;
}

beforeAll(async () => {
  const ratings = Array.from({ length: 200 }, (_, index) => 500 + 10 * index);
  const rows = ratings.map((rating) => createPuzzleRow(`p${rating}`, { rating }));
  await server.db
    .insert(puzzles)
    .values([...rows, createPuzzleRow('fork', { rating: 2900, themes: ['fork'] })]);
});

test('a puzzle starts after the opponent’s move', async () => {
  const [puzzle] = await fetchPuzzles(await server.createUser());
  expect(puzzle).toMatchObject({
    fen: '7k/5ppp/8/8/8/8/8/RR4K1 w - - 1 2',
    lastMove: 'g8h8',
    solution: ['a1a8'],
  });
});

test('a batch holds 50 puzzles near the user’s rating', async () => {
  const batch = await fetchPuzzles(await server.createUser());
  expect(batch.filter(({ rating }) => Math.abs(rating - 1500) <= 350)).toHaveLength(50);
});

test('a theme is served however far its ratings are', async () => {
  expect(await fetchPuzzles(await server.createUser(), { theme: 'fork' })).toMatchObject([
    { id: 'fork' },
  ]);
});

test('only themes that have puzzles are offered', async () => {
  const user = await server.createUser();
  expect((await user.get('/puzzles')).body.availableThemes).toEqual(['mateIn1', 'fork']);
});

test('an attempted puzzle is not served again', async () => {
  const user = await server.createUser();
  await postAttempt(user, 'fork', false);
  expect(await fetchPuzzles(user, { theme: 'fork' })).toEqual([]);
});

test('only the first attempt at a puzzle counts', async () => {
  const user = await server.createUser();
  const firstReply = await postAttempt(user, 'p1500', false);
  const secondReply = await postAttempt(user, 'p1500', true);
  expect(secondReply.body).toEqual(firstReply.body);
});

test('simultaneous attempts are all counted', async () => {
  const user = await server.createUser();
  await Promise.all(
    ['p1400', 'p1500', 'p1600'].map((puzzleId) => postAttempt(user, puzzleId, true)),
  );
  expect((await user.get('/puzzles')).body.progress).toMatchObject({
    attemptCount: 3,
    solvedCount: 3,
  });
});
