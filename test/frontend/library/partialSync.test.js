import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createDevicePair, syncInTurn } from '../../support/devicePair.js';
import { createTestDevice, importText } from '../../support/testLibrary.js';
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
    phone.interceptRequest = async (config, sendRequest) => {
      phone.interceptRequest = null;
      const reply = await sendRequest(config);
      await tablet.library.deleteItems({ gameIds: gameIds.slice(1) });
      await syncInTurn(tablet, phone);
      return reply;
    };
    await phone.syncEngine.fetchPositionGames(START_FEN);
    expect(await phone.library.listGameIds({})).toEqual([gameId]);
  });
});
