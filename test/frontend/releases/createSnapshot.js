// Records what this version stores on a device, for snapshots.test.js. Run it once for each release:
//   node test/frontend/releases/createSnapshot.js
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createTimeControl } from '@rookscout/core/clock/timeControls.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { runReview } from '@rookscout/core/engine/review/runReview.js';
import { SLOT_BITS } from '@rookscout/core/library/positionIndex.js';
import { saveSubscription } from '../../../backend/src/lib/accounts/subscriptions.js';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { buildPack } from '../../../backend/src/lib/offlinePack/buildPack.js';
import { writeState } from '../../../frontend/src/services/library/rows.js';
import { createDeviceReviews } from '../../../frontend/src/services/review/deviceReviews.js';
import { saveCustomControl } from '../../../frontend/src/store/chessClockSlice.js';
import { updateSettings } from '../../../frontend/src/store/settingsSlice.js';
import { insertSharedData, PLAYER_ID, SERVER_OPTIONS } from '../../backend/access/ownerData.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { parseGame } from '../../support/movetext.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';
import { importText, saveMovetext } from '../../support/testLibrary.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { dumpDatabase } from './sqliteDump.js';
import { startApp } from './startApp.js';

const MASTER_GAME = `[White "Doe, Ada"]\n[Black "Roe, Ben"]\n[WhiteFideId "${PLAYER_ID}"]\n\n1. d4 Nf6 2. c4 e6 1-0\n`;
const ENGINE_LINE = { scoreCp: 20, mate: null, pv: ['e2e4'] };

function reviewGame(game) {
  const evaluatePosition = async () => ({ ...ENGINE_LINE, pv: [] });
  return runReview({ game, review: createReview(game), evaluatePosition });
}

async function signIn(app, server) {
  const login = { email: 'owner@example.test', password: 'snapshot password' };
  const { id } = await server.createUser(login);
  await saveSubscription(server.db, id, { status: 'active', periodEnd: new Date('2999-01-01') });
  await app.account.signIn(login);
  return id;
}

/** Leaves one game in a sealed index segment, one in the open segment, and an unsent edit. */
async function fillLibrary({ libraries, openDatabase }, userId) {
  const library = libraries.getLibrary();
  const { id: folderId } = await library.createFolder({ name: 'Openings' });
  await writeState(openDatabase(`library-${userId}.sqlite`), {
    nextIndexEntry: 2 ** SLOT_BITS - 1,
  });
  const target = { name: 'White', folderId, repertoireColor: 'white' };
  const { gameIds } = await importText(
    library,
    '1. e4 {main} e5 (1... c5) *\n\n1. e4 c6 *',
    target,
  );
  await library.saveReview(gameIds[0], await reviewGame(parseGame('1. e4 e5 *')));
  await libraries.getSyncEngine().synchronize();
  await saveMovetext(library, gameIds[1], '1. e4 c5 {unsent} *');
}

async function storeAnalyses(app, ownerId) {
  const game = parseGame('1. Nf3 {draft} *');
  const view = { nodeId: 1, orientation: 'black' };
  await app.analysisHistory.saveAnalysis({ id: 'draft', ownerId, game, isEdited: true, ...view });
  await createDeviceReviews(app).writeReview(await reviewGame(game), ownerId);
  await app.evaluationCache.writeEvaluation(
    { position: { startFen: START_FEN, moves: [], variant: 'standard' } },
    { depth: 22, nodes: 1000, source: 'local', lines: [ENGINE_LINE] },
  );
}

async function downloadServerData(app) {
  const { dossier } = await app.dossiers.readDossier(PLAYER_ID);
  await app.preparationStores.getStore().createPack({ name: 'Open', players: [dossier.player] });
  await app.puzzleTrainer.loadNextPuzzle();
  await app.responseCache.writeEntry('key', { games: 1 });

  const { offlineDatabase } = app;
  await offlineDatabase.startDownload(await offlineDatabase.fetchLatestVersion());
  await waitUntil(() => offlineDatabase.getPackReader());
}

async function writeSnapshot(directory, storage, databases) {
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory);
  const items = {};
  for (const key of await storage.getAllKeys()) items[key] = await storage.getItem(key);
  writeFileSync(path.join(directory, 'storage.json'), `${JSON.stringify(items, null, 2)}\n`);
  for (const [name, database] of databases) {
    writeFileSync(path.join(directory, `${name}.sql`), await dumpDatabase(database));
  }
}

const server = await startTestServer(SERVER_OPTIONS);
try {
  await insertSharedData(server);
  await replaceSource(server.services.pool, { source: 'snapshot', pgn: MASTER_GAME });
  await buildPack(server.services, { threadCount: 1 });

  const storage = createMemoryStorage();
  const databases = new Map();
  const openDatabase = (name) => {
    if (!databases.has(name)) databases.set(name, openTestDatabase());
    return databases.get(name);
  };
  const app = await startApp({ apiUrl: server.url, storage, openDatabase });
  app.store.dispatch(updateSettings({ locale: 'de' }));
  app.store.dispatch(saveCustomControl(createTimeControl({ minutes: 7, incrementSeconds: 4 })));
  await importText(app.libraries.getLibrary(), '1. b3 *', { name: 'Guest' });
  const userId = await signIn(app, server);
  await fillLibrary(app, userId);
  await storeAnalyses(app, userId);
  await downloadServerData(app);

  const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
  await writeSnapshot(path.join(import.meta.dirname, version), storage, databases);
} finally {
  await server.stop();
}
