import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { createDevicePair, expireTombstones, syncInTurn } from '../../support/devicePair.js';
import { leaveFreeBytes } from '../../support/serverLibrary.js';
import { importText, readMovetext, saveMovetext } from '../../support/testLibrary.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

let user;
let phone;
let tablet;
let fileId;
let gameId;

beforeEach(async () => {
  ({ user, phone, tablet, fileId, gameId } = await createDevicePair(server));
});

describe('without conflict', () => {
  test('an edit travels as PUT /games/:id and reaches the other device', async () => {
    const calls = [];
    phone.interceptRequest = ({ method = 'get', url }) => {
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

  test('a rename of a file that another device has deleted is announced', async () => {
    const discardedNames = [];
    phone.libraries.subscribe(({ discardedName }) => discardedNames.push(discardedName));
    await phone.library.updateFile(fileId, { name: 'Keep this' });
    await tablet.library.deleteItems({ fileIds: [fileId] });
    await syncInTurn(tablet, phone);
    expect(discardedNames.filter(Boolean)).toEqual(['Keep this']);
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

describe('a device that was away for more than 30 days', () => {
  beforeEach(async () => {
    await tablet.library.deleteItems({ fileIds: [fileId] });
    await syncInTurn(tablet);
    await expireTombstones(server);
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
