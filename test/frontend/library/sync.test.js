import { START_FEN } from '@rookscout/core/chess/fen.js';
import { countMoves } from '@rookscout/core/chess/game.js';
import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { generateRepertoire } from '../../support/generateRepertoire.js';
import { backUpLibrary, leaveFreeBytes } from '../../support/serverLibrary.js';
import {
  createTestDevice,
  importText,
  readMovetext,
  saveMovetext,
} from '../../support/testLibrary.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

let user;
let phone;
let tablet;
let fileId;
let gameId;
// Tests replace this to watch or disturb the phone's requests.
let interceptRequest;

async function syncInTurn(...devices) {
  for (const device of devices) await device.syncEngine.synchronize();
}

async function syncWithLostReply() {
  interceptRequest = async (config, sendRequest) => {
    interceptRequest = null;
    await sendRequest(config);
    throw new ApiError('offline', 'The reply was lost.');
  };
  await expect(syncInTurn(phone)).rejects.toMatchObject({ code: 'offline' });
}

async function expireTombstones() {
  server.clock.advance(31 * DAY_MS);
  await server.runJob('purgeTombstones');
}

beforeEach(async () => {
  interceptRequest = null;
  user = await server.createUser();
  const wrapServices = ({ apiClient: { request }, ...services }) => ({
    ...services,
    apiClient: { request: (config) => interceptRequest?.(config, request) ?? request(config) },
  });
  phone = createTestDevice({ server, user, wrapServices });
  tablet = createTestDevice({ server, user });
  ({
    fileId,
    gameIds: [gameId],
  } = await importText(phone.library, '1. e4 e5 *'));
  await syncInTurn(phone, tablet);
  server.clock.advance(MINUTE_MS);
});

describe('without conflict', () => {
  test('an edit travels as PUT /games/:id and reaches the other device', async () => {
    const calls = [];
    interceptRequest = ({ method = 'get', url }) => {
      calls.push(`${method} ${url}`);
    };
    await saveMovetext(phone.library, gameId, '1. e4 e5 2. Nf3 *');
    await syncInTurn(phone, tablet);
    expect(calls).toEqual([`put /games/${gameId}`, 'get /sync']);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. e4 e5 2. Nf3 *');
  });

  test('a review and a move of the game merge with an edit of its moves', async () => {
    const target = await phone.library.createFile({ name: 'Reviewed' });
    await saveMovetext(tablet.library, gameId, '1. e4 c5 *');
    server.clock.advance(MINUTE_MS);
    await phone.library.saveReview(gameId, { accuracy: 91 });
    await phone.library.moveGames([gameId], target.id);
    await syncInTurn(tablet, phone, tablet);
    expect(await tablet.library.getGame(gameId)).toMatchObject({
      fileId: target.id,
      review: { accuracy: 91 },
    });
    expect(await readMovetext(phone.library, gameId)).toBe('1. e4 c5 *');
    expect(await phone.library.listConflicts()).toEqual([]);
  });

  test('changes to different fields of a file both take effect', async () => {
    await phone.library.updateFile(fileId, { name: 'Open games' });
    await tablet.library.updateFile(fileId, { repertoireColor: 'white' });
    await syncInTurn(phone, tablet, phone);
    expect(await phone.library.listFiles()).toMatchObject([
      { name: 'Open games', repertoireColor: 'white' },
    ]);
  });

  test('a deletion can be undone after it has synced', async () => {
    const deletion = await phone.library.deleteItems({ fileIds: [fileId] });
    await syncInTurn(phone, tablet);
    await phone.library.undoDeletion(deletion);
    await syncInTurn(phone, tablet);
    expect(await tablet.library.listGameIds({ fileId })).toEqual([gameId]);
  });

  test('unsent edits wait through a sign-out, and never go to another account', async () => {
    await saveMovetext(phone.library, gameId, '1. d4 *');
    const { syncEngine } = phone;
    phone.user = await server.createUser();
    await expect(syncEngine.synchronize()).rejects.toMatchObject({ code: 'unauthenticated' });
    phone.user = user;
    phone.restart();
    await syncInTurn(phone, tablet);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. d4 *');
  });
});

describe('a true conflict', () => {
  async function editOnBothDevices() {
    await saveMovetext(phone.library, gameId, '1. e4 {keep} e5 *');
    server.clock.advance(5 * MINUTE_MS);
    await saveMovetext(tablet.library, gameId, '1. e4 e5 (1... c5) *');
    await syncInTurn(tablet, phone, tablet);
  }

  test('the newer version is current on both devices, and the other is announced', async () => {
    await editOnBothDevices();
    for (const { library, syncEngine } of [phone, tablet]) {
      expect(await readMovetext(library, gameId)).toBe('1. e4 e5 (1... c5) *');
      expect(await syncEngine.getSummary()).toMatchObject({ conflictCount: 1, pendingCount: 0 });
    }
  });

  test('merging on one device settles it on both', async () => {
    await editOnBothDevices();
    await phone.library.mergeConflict((await phone.library.listConflicts())[0].id);
    await syncInTurn(phone, tablet);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. e4 {keep} 1... e5 (1... c5) *');
    expect(await tablet.library.listConflicts()).toEqual([]);
  });

  test('a device whose clock is a day ahead does not win for that', async () => {
    phone.clockSkewMs = DAY_MS;
    await syncInTurn(phone);
    await editOnBothDevices();
    expect(await readMovetext(phone.library, gameId)).toBe('1. e4 e5 (1... c5) *');
  });

  test('an edit that a later deletion never saw can be restored', async () => {
    await saveMovetext(phone.library, gameId, '1. e4 {keep} *');
    server.clock.advance(MINUTE_MS);
    await tablet.library.deleteItems({ fileIds: [fileId] });
    await syncInTurn(phone, tablet);
    const [conflict] = await tablet.library.listConflicts();
    const restored = await tablet.library.mergeConflict(conflict.id);
    expect(conflict.isGameDeleted).toBe(true);
    expect(await readMovetext(tablet.library, restored.gameId)).toBe('1. e4 {keep} *');
  });

  test('a game added to a file that another device deletes survives with its file', async () => {
    await importText(phone.library, '1. c4 *', { fileId });
    await tablet.library.deleteItems({ fileIds: [fileId] });
    await syncInTurn(tablet, phone, tablet);
    expect(await tablet.library.listFiles()).toMatchObject([{ name: 'Games', gameCount: 1 }]);
  });

  test('folders moved into each other on two devices form no cycle', async () => {
    const first = await phone.library.createFolder({ name: 'A' });
    const second = await phone.library.createFolder({ name: 'B' });
    await syncInTurn(phone, tablet);
    await phone.library.updateFolder(first.id, { parentId: second.id });
    await tablet.library.updateFolder(second.id, { parentId: first.id });
    await syncInTurn(phone, tablet, phone);
    expect(await phone.library.listFolders()).toMatchObject([
      { parentId: second.id },
      { parentId: null },
    ]);
  });
});

describe('after the server is restored from an older backup', () => {
  let restoreBackup;

  beforeEach(async () => {
    restoreBackup = await backUpLibrary(server, user);
  });

  async function syncAcrossRestore() {
    await syncInTurn(phone);
    await restoreBackup();
    await syncInTurn(phone, tablet);
  }

  test("a device's newer version of a game replaces the backup's", async () => {
    await saveMovetext(phone.library, gameId, '1. d4 {after the backup} *');
    await syncAcrossRestore();
    expect(await readMovetext(tablet.library, gameId)).toBe('1. d4 {after the backup} *');
  });

  test('a device uploads again the files that the backup lacks', async () => {
    await importText(phone.library, '1. c4 *', { name: 'Later' });
    await syncAcrossRestore();
    expect(await tablet.library.listFiles()).toMatchObject([
      { name: 'Games' },
      { name: 'Later', gameCount: 1 },
    ]);
  });

  test('a later rename is applied again', async () => {
    await phone.library.updateFile(fileId, { name: 'Renamed' });
    await syncAcrossRestore();
    expect(await tablet.library.listFiles()).toMatchObject([{ name: 'Renamed' }]);
  });

  describe('and another device has since made more changes than were lost', () => {
    beforeEach(async () => {
      await saveMovetext(phone.library, gameId, '1. d4 *');
      await syncInTurn(phone);
      await restoreBackup();
      await saveMovetext(tablet.library, gameId, '1. c4 *');
      await syncInTurn(tablet);
      await importText(tablet.library, '1. b3 * 1. g3 *', { name: 'Later' });
      await syncInTurn(tablet);
    });

    async function listVersions({ library }) {
      const ids = [gameId, ...(await library.listConflicts()).map(({ id }) => id)];
      return Promise.all(ids.map((id) => readMovetext(library, id)));
    }

    test('both devices end with both versions', async () => {
      await syncInTurn(phone, tablet);
      expect(await listVersions(phone)).toEqual(['1. c4 *', '1. d4 *']);
      expect(await listVersions(tablet)).toEqual(['1. c4 *', '1. d4 *']);
    });

    test('an edit of a lost revision does not replace the change that reused its number', async () => {
      server.clock.advance(MINUTE_MS);
      await saveMovetext(phone.library, gameId, '1. d4 d5 *');
      await syncInTurn(phone, tablet);
      expect(await listVersions(tablet)).toEqual(['1. d4 d5 *', '1. c4 *']);
    });

    test('a device notices after more than 30 days too', async () => {
      await expireTombstones();
      await syncInTurn(phone, tablet);
      expect(await listVersions(tablet)).toEqual(['1. c4 *', '1. d4 *']);
    });
  });

  test('a device notices although its last round ended before it fetched', async () => {
    await saveMovetext(phone.library, gameId, '1. d4 *');
    interceptRequest = ({ method }) => {
      if (!method) throw new ApiError('offline', 'The request was lost.');
    };
    await expect(syncInTurn(phone)).rejects.toMatchObject({ code: 'offline' });
    interceptRequest = null;
    await restoreBackup();
    await syncInTurn(phone, tablet);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. d4 *');
  });
});

describe('a device that was away for more than 30 days', () => {
  beforeEach(async () => {
    await tablet.library.deleteItems({ fileIds: [fileId] });
    await syncInTurn(tablet);
    await expireTombstones();
  });

  test('drops what was deleted meanwhile', async () => {
    await syncInTurn(phone, tablet);
    expect([await phone.library.listFiles(), await tablet.library.listFiles()]).toEqual([[], []]);
  });

  test('keeps its edit of a deleted game as a conflict, without reviving the game', async () => {
    await saveMovetext(phone.library, gameId, '1. e4 {mine} *');
    await syncInTurn(phone, tablet);
    expect(await tablet.library.listGames({})).toEqual([]);
    expect(await phone.library.listConflicts()).toMatchObject([{ gameId, isGameDeleted: true }]);
  });

  test('keeps the games that it added', async () => {
    await importText(phone.library, '1. c4 *', { fileId });
    await syncInTurn(phone, tablet);
    expect(await tablet.library.listFiles()).toMatchObject([{ name: 'Games', gameCount: 1 }]);
  });
});

describe('a bad connection', () => {
  test('a 3,500-node game whose first reply is lost arrives exactly once', async () => {
    const { id } = await phone.library.createGame({ fileId, game: generateRepertoire(3500) });
    await syncWithLostReply();
    phone.restart();
    await syncInTurn(phone, tablet);
    expect(await tablet.library.listGameIds({})).toEqual([gameId, id]);
    expect(countMoves((await tablet.library.getGame(id)).game)).toBe(3500);
  });

  test('an edit after a lost reply does not conflict with the one before it', async () => {
    await saveMovetext(phone.library, gameId, '1. d4 *');
    await syncWithLostReply();
    await saveMovetext(phone.library, gameId, '1. c4 *');
    await syncInTurn(phone);
    expect(await phone.library.listConflicts()).toEqual([]);
  });

  test('an import gets through a line on which more than 20 kB times out', async () => {
    interceptRequest = ({ data }) => {
      if (JSON.stringify(data ?? {}).length > 20_000) throw new ApiError('timeout', 'Timed out.');
    };
    await importText(phone.library, '1. d4 d5 *\n'.repeat(300), { fileId });
    await syncInTurn(phone, tablet);
    expect(await tablet.library.listFiles()).toMatchObject([{ gameCount: 301 }]);
  });

  test('the queue is rebuilt when its stored ids are lost', async () => {
    await saveMovetext(phone.library, gameId, '1. d4 *');
    await phone.storage.removeItem(`editQueue:${user.id}`);
    await syncInTurn(phone, tablet);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. d4 *');
  });
});

describe('an edit over the storage limit', () => {
  beforeEach(async () => {
    await leaveFreeBytes(server, user, 0);
    await saveMovetext(phone.library, gameId, '1. e4 e5 2. Nf3 Nc6 *');
    await phone.library.createFolder({ name: 'Later' });
    await syncInTurn(phone, tablet);
  });

  test('is shown, and stays on the device', async () => {
    expect(await phone.library.listRefusedEdits()).toMatchObject([
      { id: gameId, reason: 'storage_exceeded' },
    ]);
    expect(await readMovetext(phone.library, gameId)).toBe('1. e4 e5 2. Nf3 Nc6 *');
  });

  test('blocks no other edit', async () => {
    expect(await tablet.library.listFolders()).toMatchObject([{ name: 'Later' }]);
  });

  test('goes through on a retry once there is room', async () => {
    await leaveFreeBytes(server, user, 1000);
    await phone.syncEngine.synchronize({ retriesRefusedEdits: true });
    await syncInTurn(tablet);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. e4 e5 2. Nf3 Nc6 *');
  });
});

describe('a device that has not received the library yet', () => {
  test('knows so until a round has ended', async () => {
    const { syncEngine } = createTestDevice({ server, user });
    expect((await syncEngine.getSummary()).hasUnfetchedChanges).toBeTruthy();
    await syncEngine.synchronize();
    expect((await syncEngine.getSummary()).hasUnfetchedChanges).toBeFalsy();
  });

  test("finds the games that it fetched through the server's search", async () => {
    const { syncEngine, library } = createTestDevice({ server, user });
    await syncEngine.fetchPositionGames(START_FEN);
    expect((await library.searchPosition(START_FEN)).hits).toMatchObject([
      { gameId, fileName: 'Games' },
    ]);
  });

  test('does not store a found game whose deletion sync has passed meanwhile', async () => {
    const { gameIds } = await importText(tablet.library, '1. d4 *', { fileId });
    await syncInTurn(tablet);
    interceptRequest = async (config, sendRequest) => {
      interceptRequest = null;
      const reply = await sendRequest(config);
      await tablet.library.deleteItems({ gameIds: gameIds.slice(1) });
      await syncInTurn(tablet, phone);
      return reply;
    };
    await phone.syncEngine.fetchPositionGames(START_FEN);
    expect(await phone.library.listGameIds({})).toEqual([gameId]);
  });
});
