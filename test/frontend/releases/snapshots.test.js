// Each directory here holds what one release stored on a device. Every later version must read it.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { formatTimeControl } from '@rookscout/core/clock/timeControls.js';
import { isReviewComplete } from '@rookscout/core/engine/review/reviewPlan.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { openDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { createPuzzleTrainer } from '../../../frontend/src/services/puzzleTrainer.js';
import {
  createDeviceReviews,
  getLineKey,
} from '../../../frontend/src/services/review/deviceReviews.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';
import { readMovetext } from '../../support/testLibrary.js';
import { restoreDatabase } from './sqliteDump.js';
import { startApp } from './startApp.js';

const PLAYER_ID = '1000001';
const SICILIAN_FEN = 'rnbqkbnr/pp1ppppp/8/2p5/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 0 2';

const versions = readdirSync(new URL('.', import.meta.url)).filter((name) => /^\d/.test(name));

function startAppOnSnapshot(version) {
  const toUrl = (fileName) => new URL(`${version}/${fileName}`, import.meta.url);
  return startApp({
    apiUrl: 'http://rookscout.invalid',
    storage: createMemoryStorage(JSON.parse(readFileSync(toUrl('storage.json')))),
    openDatabase(name) {
      const url = toUrl(`${name}.sql`);
      return existsSync(url) ? restoreDatabase(readFileSync(url, 'utf8')) : openTestDatabase();
    },
  });
}

describe.each(versions)('a device that ran %s', (version) => {
  let app;
  let library;

  beforeAll(async () => {
    app = await startAppOnSnapshot(version);
    library = app.libraries.getLibrary();
  });

  test('stays signed in', () => {
    expect(app.sessionStore.getSession()).toMatchObject({
      refreshToken: expect.any(String),
      user: { email: 'owner@example.test', tier: 'subscriber' },
    });
  });

  test('keeps its settings', () => {
    expect(app.store.getState().settings.locale).toBe('de');
  });

  test('keeps its custom time controls', () => {
    expect(app.store.getState().chessClock.customControls.map(formatTimeControl)).toEqual(['7+4']);
  });

  test('keeps its files in their folders', async () => {
    const [folder] = await library.listFolders();

    expect(await library.listFiles()).toMatchObject([
      { name: 'White', folderId: folder.id, repertoireColor: 'white', gameCount: 2 },
    ]);
  });

  test('keeps its games with their notes and sidelines', async () => {
    const gameIds = await library.listGameIds({});

    expect(await Promise.all(gameIds.map((id) => readMovetext(library, id)))).toEqual([
      '1. e4 {main} 1... e5 (1... c5) *',
      '1. e4 c5 {unsent} *',
    ]);
  });

  test('finds a position in the open and the sealed part of its index', async () => {
    const { hits } = await library.searchPosition(SICILIAN_FEN);

    expect(hits).toMatchObject([{ path: [0, 0] }, { path: [0, 1] }]);
  });

  test('still has its unsent edit to send', async () => {
    expect((await app.libraries.getSyncEngine().getSummary()).pendingCount).toBe(1);
  });

  test("keeps the guest's games", async () => {
    expect(await app.libraries.countAdoptableGames()).toBe(1);
  });

  test("keeps a saved game's review", async () => {
    const [gameId] = await library.listGameIds({});
    const { game, review } = await library.getGame(gameId);

    expect(isReviewComplete(createReview(game, review))).toBe(true);
  });

  test('keeps its draft, and where it reopens', async () => {
    const { user } = app.sessionStore.getSession();

    expect(await app.analysisHistory.findAnalysis('draft', user.id)).toMatchObject({
      pgn: expect.stringContaining('1. Nf3 {draft} *'),
      path: [0],
      orientation: 'black',
    });
  });

  test("keeps the draft's review", async () => {
    const game = parseGame('1. Nf3 *');
    const review = await createDeviceReviews(app).readReview(getLineKey(createReview(game)));

    expect(isReviewComplete(createReview(game, review))).toBe(true);
  });

  test('keeps its engine evaluations', async () => {
    const position = { startFen: START_FEN, moves: [], variant: 'standard' };

    expect(await app.evaluationCache.readEvaluation({ position })).toMatchObject({
      depth: 22,
      scoreCp: 20,
      mate: null,
      pv: ['e2e4'],
      otherLines: [],
    });
  });

  test('opens its saved dossier', async () => {
    const { dossier } = await app.preparationStores.getStore().readDossier(PLAYER_ID);
    const [game] = openDossier(dossier).games;

    expect(formatMovetext(unpackGame(game, game.labels))).toBe('1. d4 Nf6 2. c4 e6 1-0');
  });

  test('keeps its tournament pack', async () => {
    expect(await app.preparationStores.getStore().listPacks()).toMatchObject([
      { name: 'Open', players: [{ id: PLAYER_ID }] },
    ]);
  });

  test('explores its offline database', async () => {
    const { moves } = await app.offlineDatabase.getPackReader().explore({ fen: START_FEN });

    expect(moves).toMatchObject([{ san: 'd4', games: 1, white: 100 }]);
  });

  test('finds a player in its offline database', async () => {
    const { players } = await app.offlineDatabase
      .getPackReader()
      .searchPlayers({ name: 'Ben Roe' });

    expect(players).toMatchObject([{ name: 'Roe, Ben', gameCount: 1 }]);
  });

  test('keeps its cached replies', async () => {
    expect((await app.responseCache.readEntry('key')).data).toEqual({ games: 1 });
  });

  test('keeps its downloaded puzzles', async () => {
    const apiClient = { request: () => Promise.reject(new ApiError('offline', 'No connection.')) };
    const { puzzle } = await createPuzzleTrainer({ ...app, apiClient }).loadNextPuzzle();

    expect(puzzle).toMatchObject({ id: 'backRank', solution: ['a1a8'] });
  });
});
