import { HOUR_MS } from '@rookscout/core/time.js';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { buildPack } from '../../../backend/src/lib/offlinePack/buildPack.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { getWaitReason } from '../../../frontend/src/services/offlineDatabase/offlineState.js';
import { buildPgn } from '../../support/masterGames.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createDevice } from './testDevice.js';

const CHUNK_IDS = [1, 5, 2, 3, 4];
const IDS_WITH_THIRD_REPEATED = [1, 5, 2, 2, 3, 4];

const server = useTestServer();

/** Makes the third chunk request call `intercept` instead. The pack has the chunks 1 to 5. */
function interceptThirdRequest(device, intercept) {
  device.interceptChunk = (download, requestNumber) =>
    requestNumber === 3 ? intercept(download) : download();
}

async function readSource({ offlineDatabase }, readServer = async () => ({ source: 'server' })) {
  return (
    await offlineDatabase.readReply({ readPack: async () => ({ source: 'pack' }), readServer })
  ).source;
}

async function createDeviceWithPack() {
  const device = await createDevice(server);
  await device.installPack();
  return device;
}

beforeAll(async () => {
  await replaceSource(server.services.pool, { source: 'test', pgn: buildPgn('1. e4') });
  await buildPack(server.services, { threadCount: 1 });
});

test('the server refuses chunks to a free account', async () => {
  const user = await server.createUser();
  expect((await user.get('/offline-pack/chunks/1')).body.error).toBe('subscription_required');
});

test('a lost connection costs only the interrupted chunk', async () => {
  const device = await createDevice(server);
  interceptThirdRequest(device, () => Promise.reject(new Error('Connection reset')));
  await device.installPack();
  expect(device.requestedChunkIds).toEqual(IDS_WITH_THIRD_REPEATED);
});

test('only a damaged chunk is fetched again', async () => {
  const device = await createDevice(server);
  interceptThirdRequest(device, async () => ({
    status: 200,
    bytes: new Uint8Array(9),
    sha256: '00',
  }));
  await device.installPack();
  expect(device.requestedChunkIds).toEqual(IDS_WITH_THIRD_REPEATED);
});

test('a chunk that stays damaged fails the download', async () => {
  const device = await createDevice(server);
  device.interceptChunk = async (download) => ({ ...(await download()), sha256: '00' });
  await device.startDownload();
  await device.waitForState('failed');
  expect(device.offlineDatabase.getState().error.code).toBe('pack_damaged');
});

test('an expired token is refreshed', async () => {
  const device = await createDevice(server);
  interceptThirdRequest(device, (download) => {
    server.clock.advance(HOUR_MS);
    return download();
  });
  await device.installPack();
  expect(device.requestedChunkIds).toEqual(IDS_WITH_THIRD_REPEATED);
});

test('a killed app resumes at its next start', async () => {
  const device = await createDevice(server);
  interceptThirdRequest(device, () => new Promise(() => {}));
  await device.startDownload();
  await waitUntil(() => device.requestedChunkIds.length === 3);
  await device.startApp();
  await device.waitForState('ready');
  expect(device.requestedChunkIds).toEqual(IDS_WITH_THIRD_REPEATED);
});

test('a paused download stays paused after a restart', async () => {
  const device = await createDevice(server);
  interceptThirdRequest(device, (download) =>
    device.offlineDatabase.pauseDownload().then(download),
  );
  await device.startDownload();
  await waitUntil(() => device.offlineDatabase.getState().isPaused);
  await device.startApp();
  expect(getWaitReason(device.offlineDatabase.getState())).toBe('paused');
});

test('a download waits for wifi by default', async () => {
  const device = await createDevice(server, { isWifi: false });
  await device.startDownload();
  expect(getWaitReason(device.offlineDatabase.getState())).toBe('wifi');
  device.network.setState({ isWifi: true });
  await device.waitForState('ready');
});

test('too little free space fails the download before its first chunk', async () => {
  const device = await createDevice(server, { freeBytes: 1000 });
  await device.startDownload();
  await device.waitForState('failed');
  expect(device.offlineDatabase.getState().error.code).toBe('pack_no_space');
  expect(device.requestedChunkIds).toEqual([]);
});

test('deleting the pack deletes its file', async () => {
  const device = await createDeviceWithPack();
  await device.offlineDatabase.deletePack();
  expect(device.databases.size).toBe(0);
  expect(await readSource(device)).toBe('server');
});

test('a lapse locks the pack, and renewing unlocks it without a download', async () => {
  const device = await createDeviceWithPack();
  await device.setTier('free');
  expect(await readSource(device)).toBe('server');
  await device.setTier('subscriber');
  expect(await readSource(device)).toBe('pack');
  expect(device.requestedChunkIds).toEqual(CHUNK_IDS);
});

test('a user who prefers the server gets the pack only when the server cannot answer', async () => {
  const device = await createDeviceWithPack();
  await device.offlineDatabase.setUsedOnline(false);
  const refuseWith = (code) => () => Promise.reject(new ApiError(code, code));
  expect(await readSource(device)).toBe('server');
  expect(await readSource(device, refuseWith('offline'))).toBe('pack');
  expect(await readSource(device, refuseWith('quota_exceeded'))).toBe('pack');
});
