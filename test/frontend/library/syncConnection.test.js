import { countMoves } from '@rookscout/core/chess/game.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { createDevicePair, syncInTurn } from '../../support/devicePair.js';
import { generateRepertoire } from '../../support/generateRepertoire.js';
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

async function syncWithLostReply() {
  phone.interceptRequest = async (config, sendRequest) => {
    phone.interceptRequest = null;
    await sendRequest(config);
    throw new ApiError('offline', 'The reply was lost.');
  };
  await expect(syncInTurn(phone)).rejects.toMatchObject({ code: 'offline' });
}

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
    phone.interceptRequest = ({ data }) => {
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
