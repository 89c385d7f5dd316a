// One seeded schedule: three devices run the app's sync code against the real server, with random
// edits and faults. Afterwards all must agree, and no note may be missing that the user did not delete.
import assert from 'node:assert/strict';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { isUnreachableError } from '../../../frontend/src/services/apiError.js';
import { createSeededRandom } from '../seededRandom.js';
import { backUpLibrary } from '../serverLibrary.js';
import { importText } from '../testLibrary.js';
import { createFaultyDevice, KilledError } from './faultyDevice.js';
import { importFile, limitStorage, verifyImports } from './racingImports.js';
import { editRandomly, listNotes, readLibrary } from './userEdits.js';

const DEVICE_COUNT = 3;
const STEP_COUNT = 26;
const MAX_STEPS_UNTIL_KILL = 25;
const IMPORT_RACE_SEED_INTERVAL = 8;

function createSchedule(server, user, seed) {
  let nameCount = 100;
  const { nextRandom, pickItem } = createSeededRandom(seed);
  const schedule = {
    server,
    user,
    hasFaults: false,
    hasSkippedMonth: false,
    expectedNotes: new Set(),
    importedNames: [],
    delayedRequests: [],
    restoreBackup: null,
    restoreCount: 0,
    nextRandom,
    nextName: () => String(nameCount++),
    pickItem,
    editRandomly: (device) => editRandomly(schedule, device),
  };
  return schedule;
}

async function syncInTurn(devices, options) {
  for (const device of devices) await device.syncEngine.synchronize(options);
}

async function seedLibrary(devices) {
  const [{ library }] = devices;
  const folder = await library.createFolder({ name: 'A' });
  await library.createFolder({ name: 'B' });
  await importText(library, '1. d4 * 1. c4 *', { name: 'Games', folderId: folder.id });
  await syncInTurn(devices);
}

/** Takes a backup, or restores the last. Only the notes that no device has may be lost by that. */
async function backUpOrRestore(schedule, devices) {
  if (!schedule.restoreBackup) {
    schedule.restoreBackup = await backUpLibrary(schedule.server, schedule.user);
    return;
  }
  await schedule.restoreBackup();
  schedule.restoreBackup = null;
  schedule.restoreCount++;
  const libraries = await Promise.all(devices.map(({ library }) => readLibrary(library)));
  const deviceNotes = libraries
    .flatMap(({ games, conflicts }) => [...games, ...conflicts])
    .flatMap(({ game }) => listNotes(game));
  schedule.expectedNotes = new Set(deviceNotes.filter((note) => schedule.expectedNotes.has(note)));
}

async function runAction(schedule, device) {
  const { server, nextRandom, delayedRequests } = schedule;
  const draw = nextRandom();
  if (draw < 0.55) return schedule.editRandomly(device);
  if (draw < 0.87) return device.syncEngine.synchronize();
  if (draw < 0.93) return delayedRequests.shift()?.();
  if (draw < 0.97) {
    return Object.assign(device, { clockSkewMs: Math.round((nextRandom() - 0.5) * 2 * DAY_MS) });
  }
  // No request is on its way for a month.
  delayedRequests.length = 0;
  schedule.hasSkippedMonth = true;
  server.clock.advance(31 * DAY_MS);
  return server.runJob('purgeTombstones');
}

async function runStep(schedule, device) {
  schedule.server.clock.advance(schedule.pickItem([0, 1, MINUTE_MS, 60 * MINUTE_MS]));
  if (schedule.nextRandom() < 0.12) {
    device.stepsUntilKill = Math.floor(schedule.nextRandom() * MAX_STEPS_UNTIL_KILL);
  }
  const error = await runAction(schedule, device).then(
    () => null,
    (reason) => reason,
  );
  device.stepsUntilKill = Infinity;
  if (error instanceof KilledError) {
    device.openGame = null;
    device.restart();
    await device.library.listFiles();
  } else if (error && !isUnreachableError(error)) {
    throw error;
  }
}

const sortById = (items) => items.toSorted((left, right) => (left.id < right.id ? -1 : 1));
const pickFields = (items, names) => sortById(items).map((item) => names.map((name) => item[name]));

function describeLibrary({ folders, files, games, usedBytes, hits }) {
  return JSON.stringify(
    {
      folders: pickFields(folders, ['id', 'name', 'parentId']),
      files: pickFields(files, ['id', 'name', 'folderId', 'gameCount']),
      games: pickFields(games, ['id', 'fileId', 'pgn', 'review', 'updatedAt']),
      indexedIds: hits.map((hit) => hit.gameId).sort(),
      usedBytes,
    },
    null,
    1,
  );
}

async function describeServer(user) {
  const { folders, files, games } = (await user.get('/sync')).body;
  const isLive = (record) => !record.deleted;
  return describeLibrary({
    folders: folders.filter(isLive),
    files: files.filter(isLive),
    games: games.filter(isLive),
    usedBytes: (await user.get('/me')).body.user.storageUsedBytes,
    hits: (await user.post('/positions/search', { fen: START_FEN })).body.hits,
  });
}

// A device lists an orphan or a cycle at the top level, so either would differ from the server's rows.
async function verifyDevice({ library }, serverDescription, expectedNotes) {
  const { games, conflicts, ...containers } = await readLibrary(library);
  const records = [...games, ...conflicts];
  const description = describeLibrary({
    ...containers,
    games: records.map((record) => ({ ...record, pgn: writePgn(record.game) })),
    usedBytes: await library.getUsedBytes(),
    hits: (await library.searchPosition(START_FEN)).hits,
  });
  assert.equal(description, serverDescription);

  const notes = records.flatMap(({ game }) => listNotes(game));
  assert.equal([...expectedNotes].filter((note) => !notes.includes(note)).join(), '');
  return conflicts.length;
}

async function runSteps(schedule, devices, { backupProbability }) {
  schedule.hasFaults = true;
  for (let step = 0; step < STEP_COUNT; step++) {
    if (schedule.nextRandom() < backupProbability) await backUpOrRestore(schedule, devices);
    await runStep(schedule, schedule.pickItem(devices));
  }
  schedule.hasFaults = false;
  await syncInTurn(devices);
  for (const sendRequest of schedule.delayedRequests) await sendRequest();
}

async function runRandomEdits(schedule, devices) {
  await seedLibrary(devices);
  await runSteps(schedule, devices, { backupProbability: 0.05 });
  await syncInTurn(devices);
  const { user, expectedNotes, restoreCount } = schedule;
  const serverDescription = await describeServer(user);
  const [conflictCount] = await Promise.all(
    devices.map((device) => verifyDevice(device, serverDescription, expectedNotes)),
  );
  return { noteCount: expectedNotes.size, conflictCount, restoreCount };
}

async function runImportRace(schedule, devices) {
  schedule.editRandomly = (device) => importFile(schedule, device);
  await limitStorage(schedule);
  await runSteps(schedule, devices, { backupProbability: 0 });
  // The reservations of killed imports expire, and whatever fits then goes through.
  schedule.server.clock.advance(DAY_MS);
  await syncInTurn(devices, { retriesRefusedEdits: true });
  await syncInTurn(devices);
  return verifyImports(schedule, devices);
}

/** Rejects if the schedule of `seed` diverges or loses an edit. Returns counts of what it verified. */
export async function runSchedule(server, seed) {
  const schedule = createSchedule(server, await server.createUser(), seed);
  const devices = Array.from({ length: DEVICE_COUNT }, () => createFaultyDevice(schedule));
  const runVariant = seed % IMPORT_RACE_SEED_INTERVAL === 0 ? runImportRace : runRandomEdits;
  try {
    return await runVariant(schedule, devices);
  } catch (cause) {
    throw new Error(`Schedule ${seed} failed: ${cause.message}`, { cause });
  } finally {
    await Promise.all(
      devices.flatMap(({ databases }) =>
        [...databases.values()].map((database) => database.close()),
      ),
    );
  }
}
