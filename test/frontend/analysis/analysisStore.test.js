import { setTimeout as sleep } from 'node:timers/promises';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createGame, getNode } from '@rookscout/core/chess/game.js';
import { addMove } from '@rookscout/core/chess/gameEdits.js';
import { playSan } from '@rookscout/core/chess/rules.js';
import { createAnalysisHistory } from '../../../frontend/src/services/analysisHistory.js';
import { createLibraries } from '../../../frontend/src/services/library/libraries.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import {
  analysisActions,
  analysisSlice,
  editAnalysis,
  selectAnalysis,
  selectHasOtherOwner,
} from '../../../frontend/src/store/analysisSlice.js';
import {
  createAnalysis,
  loadAnalysis,
  refreshFromLibrary,
  releaseAnalysis,
  saveAnalysis,
} from '../../../frontend/src/store/analysisStorage.js';
import { sessionSlice } from '../../../frontend/src/store/sessionSlice.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';
import { importText, readMovetext, saveMovetext } from '../../support/testLibrary.js';

let services;
let store;

beforeEach(() => {
  services = { storage: createMemoryStorage(), openDatabase: () => openTestDatabase() };
  services.sessionStore = createSessionStore(services);
  services.libraries = createLibraries(services);
  services.analysisHistory = createAnalysisHistory(services);
  store = configureStore({
    reducer: combineSlices(analysisSlice, sessionSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  services.sessionStore.subscribe((session) =>
    store.dispatch(sessionSlice.actions.sessionChanged(session)),
  );
});

const getAnalysis = (analysisId) => selectAnalysis(store.getState(), analysisId);
const getMovetext = (analysisId) => formatMovetext(getAnalysis(analysisId).game);
const openPgn = (pgn, options) =>
  store.dispatch(createAnalysis({ game: parseGame(pgn), ...options }));
const signIn = (id) => services.sessionStore.saveSession({ user: { id, tier: 'free' } });

function getCurrentSan(analysisId) {
  const { game, nodeId } = getAnalysis(analysisId);
  return getNode(game, nodeId).san;
}

function playMove(analysisId, san) {
  store.dispatch(
    editAnalysis(analysisId, (game, nodeId) =>
      addMove(game, nodeId, playSan(getNode(game, nodeId).fen, san)),
    ),
  );
}

async function saveDraft() {
  const analysisId = openPgn('1. e4');
  playMove(analysisId, 'd4');
  await store.dispatch(saveAnalysis(analysisId));
  return analysisId;
}

async function listStoredIds(userId = null) {
  return (await services.analysisHistory.listAnalyses(userId)).map(({ id }) => id);
}

describe('editing', () => {
  test('playing a move that the tree has is no edit', () => {
    const analysisId = openPgn('1. e4 e5');
    playMove(analysisId, 'e4');

    expect(getAnalysis(analysisId)).toMatchObject({ isEdited: false, undoStack: [] });
  });

  test('undo returns to the move where the edit was made', () => {
    const analysisId = openPgn('1. e4 e5');
    playMove(analysisId, 'e4');
    playMove(analysisId, 'c5');
    store.dispatch(analysisActions.undoEdit({ analysisId }));

    expect([getMovetext(analysisId), getCurrentSan(analysisId)]).toEqual(['1. e4 e5 *', 'e4']);
  });

  test('a new edit after undo leaves nothing to redo', () => {
    const analysisId = openPgn('1. e4');
    playMove(analysisId, 'd4');
    store.dispatch(analysisActions.undoEdit({ analysisId }));
    playMove(analysisId, 'c4');
    store.dispatch(analysisActions.redoEdit({ analysisId }));

    expect(getMovetext(analysisId)).toBe('1. e4 (1. c4) *');
  });

  test('a game opens at nodePath, not at the first occurrence of its position', async () => {
    const game = parseGame('1. Nf3 Nf6 2. Ng1 Ng8');
    const origin = { game, positionFen: game.startFen, nodePath: [0, 0, 0, 0] };
    await store.dispatch(loadAnalysis('analysis', origin));

    expect(getCurrentSan('analysis')).toBe('Ng8');
  });

  test('a game opens at the requested position, whatever its move counters', () => {
    const positionFen = 'rnbqkbnr/pppp1ppp/4p3/8/2PP4/8/PP2PPPP/RNBQKBNR b KQkq - 7 9';

    expect(getCurrentSan(openPgn('1. e4 (1. d4 e6 2. c4 Nf6)', { positionFen }))).toBe('c4');
  });
});

describe('history', () => {
  test('a stored analysis reopens at its move and from its side', async () => {
    const analysisId = await saveDraft();
    store.dispatch(analysisActions.flipBoard({ analysisId }));
    await store.dispatch(saveAnalysis(analysisId));
    store.dispatch(analysisActions.removeAnalysis({ analysisId }));
    await store.dispatch(loadAnalysis(analysisId));

    expect([
      getMovetext(analysisId),
      getCurrentSan(analysisId),
      getAnalysis(analysisId).orientation,
    ]).toEqual(['1. e4 (1. d4) *', 'd4', 'black']);
  });

  test('viewed games displace each other, but never a draft', async () => {
    const draftId = await saveDraft();
    for (let index = 0; index < 15; index++) await store.dispatch(saveAnalysis(openPgn('1. c4')));
    const storedIds = await listStoredIds();

    expect(storedIds).toHaveLength(11);
    expect(storedIds).toContain(draftId);
  });

  test('an untouched new game is not stored', async () => {
    await store.dispatch(saveAnalysis(store.dispatch(createAnalysis({ game: createGame() }))));

    expect(await listStoredIds()).toEqual([]);
  });

  test.each([
    ['anna', false],
    ['boris', true],
  ])(
    'after %s signs in, selectHasOtherOwner of anna’s analysis is %s',
    async (userId, expected) => {
      await signIn('anna');
      const analysisId = openPgn('1. e4');
      await services.sessionStore.clearSession({ hasExpired: true });
      await signIn(userId);

      expect(selectHasOtherOwner(store.getState(), analysisId)).toBe(expected);
    },
  );

  test('an account’s analyses are hidden from guests and other accounts', async () => {
    await signIn('alice');
    const draftId = await saveDraft();

    expect([
      await listStoredIds('alice'),
      await listStoredIds('bob'),
      await listStoredIds(),
    ]).toEqual([[draftId], [], []]);
  });
});

describe('a game of a file', () => {
  const analysisId = 'analysis';
  let library;
  let gameId;

  beforeEach(async () => {
    library = services.libraries.getLibrary();
    [gameId] = (await importText(library, '1. e4 *')).gameIds;
    await store.dispatch(loadAnalysis(analysisId, { source: 'library', gameId }));
  });

  test('successive edits are saved back to the file without a conflict', async () => {
    playMove(analysisId, 'd4');
    await store.dispatch(saveAnalysis(analysisId));
    store.dispatch(analysisActions.undoEdit({ analysisId }));
    playMove(analysisId, 'c4');
    await Promise.all([
      store.dispatch(saveAnalysis(analysisId)),
      store.dispatch(saveAnalysis(analysisId)),
    ]);

    expect(await readMovetext(library, gameId)).toBe('1. e4 (1. c4) *');
    expect(await library.listConflicts()).toEqual([]);
  });

  test('the board follows a change made elsewhere', async () => {
    playMove(analysisId, 'e4');
    await saveMovetext(library, gameId, '1. e4 c5 *');
    await store.dispatch(refreshFromLibrary(analysisId));

    expect([getMovetext(analysisId), getCurrentSan(analysisId)]).toEqual(['1. e4 c5 *', 'e4']);
  });

  test('an unsaved edit and a change made elsewhere are both kept', async () => {
    playMove(analysisId, 'd4');
    await saveMovetext(library, gameId, '1. e4 c5 *');
    await store.dispatch(refreshFromLibrary(analysisId));
    await store.dispatch(saveAnalysis(analysisId));
    const [conflict] = await library.listConflicts();

    expect(await readMovetext(library, gameId)).toBe('1. e4 (1. d4) *');
    expect(await readMovetext(library, conflict.id)).toBe('1. e4 c5 *');
  });

  test('an edit that no longer has a file becomes a draft', async () => {
    await signIn('alice');
    playMove(analysisId, 'd4');
    await store.dispatch(saveAnalysis(analysisId));

    expect(await services.analysisHistory.listAnalyses('alice')).toMatchObject([
      { isDraft: true, moveText: '1. d4' },
    ]);
  });
});

describe('a new game in a file', () => {
  let library;
  let fileId;
  let analysisId;

  beforeEach(async () => {
    library = services.libraries.getLibrary();
    fileId = (await library.createFile({ name: 'Games' })).id;
    analysisId = store.dispatch(createAnalysis({ game: createGame(), targetFileId: fileId }));
  });

  test('is not added until it is edited', async () => {
    await store.dispatch(saveAnalysis(analysisId));

    expect(await library.listGameIds({ fileId })).toEqual([]);
  });

  test('is added once, with all its edits', async () => {
    playMove(analysisId, 'e4');
    await store.dispatch(saveAnalysis(analysisId));
    playMove(analysisId, 'e5');
    await store.dispatch(saveAnalysis(analysisId));

    const gameIds = await library.listGameIds({ fileId });
    const movetexts = await Promise.all(gameIds.map((id) => readMovetext(library, id)));
    expect(movetexts).toEqual(['1. e4 e5 *']);
  });

  test('becomes a draft if the current account does not have the file', async () => {
    await signIn('anna');
    playMove(analysisId, 'e4');
    await store.dispatch(saveAnalysis(analysisId));

    expect(await services.analysisHistory.listAnalyses('anna')).toMatchObject([{ isDraft: true }]);
  });
});

test('releasing an earlier analysis does not make it the most recent', async () => {
  const analysisIds = [];
  for (const movetext of ['1. e4', '1. d4']) {
    const analysisId = store.dispatch(createAnalysis({ game: parseGame(movetext) }));
    store.dispatch(analysisActions.markViewed({ analysisId }));
    await store.dispatch(saveAnalysis(analysisId));
    analysisIds.unshift(analysisId);
  }
  // The history's times have a resolution of 1 ms.
  await sleep(2);

  await store.dispatch(releaseAnalysis(analysisIds[1]));

  const summaries = await services.analysisHistory.listAnalyses(null);
  expect(summaries.map(({ id }) => id)).toEqual(analysisIds);
});
