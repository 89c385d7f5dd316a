// The variant of a schedule in which the user only imports, and the storage holds 3½ imports.
import assert from 'node:assert/strict';
import { prepareImport } from '@rookscout/core/library/prepareImport.js';
import { leaveFreeBytes } from '../serverLibrary.js';

const GAME_COUNT = 6;
const GAMES = '1. e4 *\n'.repeat(GAME_COUNT);
const FITTING_IMPORT_COUNT = 3;

export async function limitStorage({ server, user }) {
  const { sizeBytes } = await prepareImport(GAMES, {});
  await leaveFreeBytes(server, user, (FITTING_IMPORT_COUNT + 0.5) * sizeBytes);
}

export async function importFile(schedule, { library }) {
  const name = schedule.nextName();
  try {
    await library.importGames(await library.previewImport(GAMES), { name });
    schedule.importedNames.push(name);
  } catch (error) {
    if (error.code !== 'storage_exceeded') throw error;
  }
}

/** Each import that a device saved must be whole on the server, or else whole and refused there. */
export async function verifyImports({ user, importedNames, hasSkippedMonth }, devices) {
  const { files } = (await user.get('/sync')).body;
  const refusals = await Promise.all(devices.map(({ library }) => library.listRefusedEdits()));
  assert.deepEqual(
    [...files, ...refusals.flat()].map(({ name, gameCount }) => [name, gameCount]).sort(),
    importedNames.map((name) => [name, GAME_COUNT]),
  );
  assert.ok(files.length >= Math.min(FITTING_IMPORT_COUNT, importedNames.length));
  // An upload that paused for longer than its reservation lasts may finish over the limit.
  assert.ok(files.length <= FITTING_IMPORT_COUNT || hasSkippedMonth);
  for (const [index, { library }] of devices.entries()) {
    const expectedGameCount = (files.length + refusals[index].length) * GAME_COUNT;
    assert.equal((await library.listGameIds({})).length, expectedGameCount);
  }
  return { refusedImportCount: refusals.flat().length };
}
