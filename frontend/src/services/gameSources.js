// Where the analysis board loads a game from by its id, when the user swipes through a list.
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { MasterGameReplySchema } from '@rookscout/core/contracts/explorer.js';
import { DAY_MS } from '@rookscout/core/time.js';
import { requestWithCache } from './requestWithCache.js';

const MASTER_GAME_MAX_AGE_MS = DAY_MS;

async function loadMasterGame(services, gameId) {
  const config = {
    url: `/master-games/${gameId}`,
    schema: MasterGameReplySchema,
    maxAgeMs: MASTER_GAME_MAX_AGE_MS,
  };
  const { game } = await services.offlineDatabase.readReply({
    readPack: (reader) => reader.readGame(gameId),
    readServer: async () => (await requestWithCache(services, config)).data,
  });
  return readPgnGame(game.pgn).game;
}

/** Each source is `(services, gameId) => Promise<game>`. */
export const GAME_SOURCES = {
  masters: loadMasterGame,
  opponent: ({ opponents }, gameId) => opponents.loadGame(gameId),
};
