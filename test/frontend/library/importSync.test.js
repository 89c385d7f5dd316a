import { MINUTE_MS } from '@rookscout/core/time.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { leaveFreeBytes } from '../../support/serverLibrary.js';
import { createTestDevice, importText, saveMovetext } from '../../support/testLibrary.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

// More games than one page of sync holds.
const GAME_COUNT = 250;
const GAMES = '1. e4 e5 *\n'.repeat(GAME_COUNT);

let user;
let phone;
let tablet;
let importBytes;
// Tests replace this to disturb the phone's requests.
let sendPhoneRequest;

const sendUndisturbed = (config, sendRequest) => sendRequest(config);
const failAsOffline = () => Promise.reject(new ApiError('offline', 'The request was lost.'));

async function listServerFiles() {
  const { files } = (await user.get('/sync')).body;
  return files.filter((file) => !file.deleted).map(({ name, gameCount }) => [name, gameCount]);
}

async function importOffline() {
  sendPhoneRequest = failAsOffline;
  const report = await importText(phone.library, GAMES, { name: 'Phone' });
  sendPhoneRequest = sendUndisturbed;
  return report;
}

/** Sends the first part of the phone's queue and loses the reply. Returns a function that repeats it. */
async function sendFirstPart() {
  let repeatRequest;
  sendPhoneRequest = (config, sendRequest) => {
    repeatRequest = () => sendRequest(config);
    return repeatRequest().then(failAsOffline);
  };
  await expect(phone.syncEngine.synchronize()).rejects.toMatchObject({ code: 'offline' });
  sendPhoneRequest = sendUndisturbed;
  return repeatRequest;
}

async function canReserve(sizeBytes) {
  return (await user.put('/imports/probe/reservation', { sizeBytes })).status === 200;
}

beforeEach(async () => {
  sendPhoneRequest = sendUndisturbed;
  user = await server.createUser();
  const wrapServices = ({ apiClient: { request }, ...services }) => ({
    ...services,
    apiClient: { request: (config) => sendPhoneRequest(config, request) },
  });
  phone = createTestDevice({ server, user, wrapServices });
  tablet = createTestDevice({ server, user });
  importBytes = (await phone.library.previewImport(GAMES)).sizeBytes;
  await leaveFreeBytes(server, user, 2 * importBytes - 1);
});

describe('an import made online', () => {
  test('of two that race for the storage, one is refused before anything is written', async () => {
    const devices = [phone, tablet];
    const outcomes = await Promise.allSettled(
      devices.map(({ library }) => importText(library, GAMES)),
    );
    const codes = outcomes.map(({ reason }) => reason?.code ?? 'saved');
    expect(codes.toSorted()).toEqual(['saved', 'storage_exceeded']);
    expect(await devices[codes.indexOf('storage_exceeded')].library.listFiles()).toEqual([]);
  });

  test('releases its storage when cancelled', async () => {
    const release = new Promise((resolve) => {
      sendPhoneRequest = (config, sendRequest) =>
        sendRequest(config).finally(() => config.method === 'delete' && resolve());
    });
    const target = { name: 'Phone', signal: AbortSignal.abort() };
    await expect(importText(phone.library, GAMES, target)).rejects.toMatchObject({
      code: 'canceled',
    });
    await release;
    expect(await canReserve(importBytes)).toBe(true);
  });

  test('can be repeated after a cancellation that never reached the server', async () => {
    const controller = new AbortController();
    sendPhoneRequest = (config, sendRequest) =>
      config.method === 'delete' ? failAsOffline() : sendRequest(config);
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(importText(phone.library, GAMES, { name: 'Phone', ...options })).rejects.toThrow();
    expect((await importText(phone.library, GAMES)).saved).toBe(GAME_COUNT);
  });

  test('can be repeated after the app was killed with its storage reserved', async () => {
    const controller = new AbortController();
    await new Promise((resolve) => {
      // The reply is never delivered, as to a killed app.
      sendPhoneRequest = (config, sendRequest) =>
        new Promise(() => sendRequest(config).then(resolve));
      importText(phone.library, GAMES, { name: 'Phone', signal: controller.signal }).catch(
        () => {},
      );
    });
    sendPhoneRequest = sendUndisturbed;
    phone.restart();
    const report = await importText(phone.library, GAMES).finally(() => controller.abort());
    expect(report.saved).toBe(GAME_COUNT);
  });

  test('may use the storage freed by a deletion that is not synced yet', async () => {
    const { fileId } = await importText(phone.library, GAMES, { name: 'Old' });
    await phone.syncEngine.synchronize();
    await phone.library.deleteItems({ fileIds: [fileId] });
    await importText(phone.library, GAMES, { name: 'New' });
    await phone.syncEngine.synchronize();
    await tablet.syncEngine.synchronize();
    expect(await tablet.library.listFiles()).toMatchObject([
      { name: 'New', gameCount: GAME_COUNT },
    ]);
  });

  test('gains no storage from deleting games that the server never had', async () => {
    const { fileId } = await importOffline();
    await importText(tablet.library, GAMES);
    await phone.library.deleteItems({ fileIds: [fileId] });
    await expect(importText(phone.library, GAMES)).rejects.toMatchObject({
      code: 'storage_exceeded',
    });
  });

  test('holds its storage for 15 minutes if it sends nothing', async () => {
    await importText(phone.library, GAMES);
    expect(await canReserve(importBytes)).toBe(false);
    server.clock.advance(15 * MINUTE_MS);
    expect(await canReserve(importBytes)).toBe(true);
  });
});

describe('an import made offline that no longer fits', () => {
  let report;

  beforeEach(async () => {
    report = await importOffline();
    await importText(tablet.library, GAMES, { name: 'Tablet' });
    await tablet.syncEngine.synchronize();
    await phone.syncEngine.synchronize();
  });

  test('leaves nothing on the server', async () => {
    expect(await listServerFiles()).toEqual([['Tablet', GAME_COUNT]]);
  });

  test('is shown as one refusal', async () => {
    expect(await phone.syncEngine.getSummary()).toMatchObject({ refusedCount: 1, pendingCount: 0 });
    expect(await phone.library.listRefusedEdits()).toMatchObject([
      { type: 'import', name: 'Phone', gameCount: GAME_COUNT, reason: 'storage_exceeded' },
    ]);
  });

  test('does not send one of its games alone after an edit', async () => {
    await saveMovetext(phone.library, report.gameIds[0], '1. e4 e5 2. Nf3 *');
    await phone.syncEngine.synchronize();
    expect(await listServerFiles()).toEqual([['Tablet', GAME_COUNT]]);
  });

  test('stays whole through a deletion and its undo', async () => {
    const deletion = await phone.library.deleteItems({ fileIds: [report.fileId] });
    await phone.syncEngine.synchronize();
    await phone.library.undoDeletion(deletion);
    await phone.syncEngine.synchronize();
    expect(await phone.library.listRefusedEdits()).toMatchObject([{ gameCount: GAME_COUNT }]);
  });

  test('goes through once the user has deleted enough of it', async () => {
    await phone.library.deleteItems({ gameIds: report.gameIds.slice(0, 10) });
    await phone.syncEngine.synchronize();
    await tablet.syncEngine.synchronize();
    expect(await tablet.library.listGameIds({ fileId: report.fileId })).toEqual(
      report.gameIds.slice(10),
    );
  });
});

describe('an import whose first part has arrived', () => {
  let report;
  let repeatFirstPart;

  beforeEach(async () => {
    report = await importOffline();
    repeatFirstPart = await sendFirstPart();
  });

  test('keeps the storage for its other parts while its device is away', async () => {
    server.clock.advance(24 * 60 * MINUTE_MS);
    await expect(importText(tablet.library, GAMES)).rejects.toMatchObject({
      code: 'storage_exceeded',
    });
  });

  test('is completed without duplicates, also if the account is over its limit by then', async () => {
    await leaveFreeBytes(server, user, -1);
    phone.restart();
    await phone.syncEngine.synchronize();
    expect(await listServerFiles()).toEqual([['Phone', GAME_COUNT]]);
  });

  test('holds no storage once complete, despite a late duplicate', async () => {
    await phone.syncEngine.synchronize();
    await repeatFirstPart();
    expect(await canReserve(importBytes - 1)).toBe(true);
  });

  test('leaves no conflict copies when deleted after a relaunch', async () => {
    phone.restart();
    await phone.library.deleteItems({ fileIds: [report.fileId] });
    await phone.syncEngine.synchronize();
    expect(await phone.library.listConflicts()).toHaveLength(0);
  });

  test("keeps another device's edit when deleted after a relaunch", async () => {
    await tablet.syncEngine.synchronize();
    await saveMovetext(tablet.library, report.gameIds[0], '1. e4 e5 {note} *');
    await tablet.syncEngine.synchronize();
    server.clock.advance(MINUTE_MS);
    phone.restart();
    await phone.library.deleteItems({ fileIds: [report.fileId] });
    await phone.syncEngine.synchronize();
    const conflicts = await phone.library.listConflicts();
    expect(conflicts.map(({ gameId }) => gameId)).toEqual([report.gameIds[0]]);
  });

  test('frees all of its storage when deleted', async () => {
    await phone.library.deleteItems({ fileIds: [report.fileId] });
    await phone.syncEngine.synchronize();
    expect(await canReserve(2 * importBytes - 1)).toBe(true);
  });
});

test("an adopted guest's file that does not fit is refused whole", async () => {
  phone.user = null;
  await importText(phone.library, GAMES);
  phone.user = user;
  await leaveFreeBytes(server, user, importBytes - 1);
  await phone.libraries.adoptGuestLibrary();
  await phone.syncEngine.synchronize();
  expect(await phone.library.listRefusedEdits()).toMatchObject([{ gameCount: GAME_COUNT }]);
});
