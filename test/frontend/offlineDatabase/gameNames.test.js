import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { buildPack } from '../../../backend/src/lib/offlinePack/buildPack.js';
import { formatGame } from '../../support/opponentGames.js';
import { loadPlayers } from '../../support/ratingLists.js';
import { useTestServer } from '../../support/testServer.js';
import { createDevice } from './testDevice.js';

const server = useTestServer();

test('a pack finds a player by the former name that their games carry', async () => {
  await loadPlayers(server.db, [{ id: 1001, name: 'Lindqvist, Anna' }]);
  const pgn = formatGame('1. e4', { Black: 'Nowak,A', BlackFideId: 1001 });
  await replaceSource(server.services.pool, { source: 'test', pgn });
  await buildPack(server.services, { threadCount: 1 });
  const device = await createDevice(server);
  await device.installPack();

  const reader = device.offlineDatabase.getPackReader();
  const { players } = await reader.searchPlayers({ name: 'Anna Nowak' });

  expect(players).toMatchObject([{ name: 'Lindqvist, Anna' }]);
});
