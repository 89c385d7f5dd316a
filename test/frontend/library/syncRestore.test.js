import { MINUTE_MS } from '@rookscout/core/time.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { createDevicePair, expireTombstones, syncInTurn } from '../../support/devicePair.js';
import { backUpLibrary } from '../../support/serverLibrary.js';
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
      await expireTombstones(server);
      await syncInTurn(phone, tablet);
      expect(await listVersions(tablet)).toEqual(['1. c4 *', '1. d4 *']);
    });
  });

  test('a device notices although its last round ended before it fetched', async () => {
    await saveMovetext(phone.library, gameId, '1. d4 *');
    phone.interceptRequest = ({ method }) => {
      if (!method) throw new ApiError('offline', 'The request was lost.');
    };
    await expect(syncInTurn(phone)).rejects.toMatchObject({ code: 'offline' });
    phone.interceptRequest = null;
    await restoreBackup();
    await syncInTurn(phone, tablet);
    expect(await readMovetext(tablet.library, gameId)).toBe('1. d4 *');
  });
});
