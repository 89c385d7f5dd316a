// One seeded schedule: three devices run the app's sync code against the real server, with random
// edits and faults. Afterwards all must agree, and no note may be missing that the user did not delete.
import assert from 'node:assert/strict';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { isUnreachableError } from '../../../frontend/src/services/apiError.js';
import { createSeededRandom } from '../seededRandom.js';
import { importText } from '../testLibrary.js';
import { createFaultyDevice, KilledError } from './faultyDevice.js';
import { editRandomly, listNotes, readLibrary } from './userEdits.js';

const DEVICE_COUNT = 3;
const STEP_COUNT = 26;
const MAX_STEPS_UNTIL_KILL = 25;

function createSchedule(server, user, seed) {
  let nameCount = 100;
  const { nextRandom, pickItem } = createSeededRandom(seed);
  const schedule = {
    server,
    user,
    hasFaults: false,
    expectedNotes: new Set(),
    delayedRequests: [],
    nextRandom,
    nextName: () => String(nameCount++),
    pickItem,
    editRandomly: (device) => editRandomly(schedule, device),
  };
  return schedule;
}

async function syncInTurn(devices) {
  for (const device of devices) await device.syncEngine.synchronize();
}

async function seedLibrary(devices) {
  const [{ library }] = devices;
  const folder = await library.createFolder({ name: 'A' });
  await library.createFolder({ name: 'B' });
  await importText(library, '1. d4 * 1. c4 *', { name: 'Games', folderId: folder.id });
  await syncInTurn(devices);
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

/** Rejects if the schedule of `seed` diverges or loses a note. Returns what it left to verify. */
export async function runSchedule(server, seed) {
  const schedule = createSchedule(server, await server.createUser(), seed);
  const devices = Array.from({ length: DEVICE_COUNT }, () => createFaultyDevice(schedule));
  try {
    await seedLibrary(devices);
    schedule.hasFaults = true;
    for (let step = 0; step < STEP_COUNT; step++) {
      await runStep(schedule, schedule.pickItem(devices));
    }
    schedule.hasFaults = false;

    await syncInTurn(devices);
    for (const sendRequest of schedule.delayedRequests) await sendRequest();
    await syncInTurn(devices);
    const serverDescription = await describeServer(schedule.user);
    const [conflictCount] = await Promise.all(
      devices.map((device) => verifyDevice(device, serverDescription, schedule.expectedNotes)),
    );
    return { noteCount: schedule.expectedNotes.size, conflictCount };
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
