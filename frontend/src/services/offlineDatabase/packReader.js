// Answers from a pack with the server's own core logic. Each call takes a route's parameters and
// resolves to that route's reply. A cursor made here is a plain number.
import { ExplorerQuerySchema } from '@rookscout/core/contracts/explorer.js';
import { GameSearchQuerySchema } from '@rookscout/core/contracts/gameSearch.js';
import { createMasterReader } from '@rookscout/core/masters/masterReader.js';
import { buildDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { createGameSearch } from '@rookscout/core/masters/search/gameSearch.js';
import { isClubPlayerId } from '@rookscout/core/players/player.js';
import { createPlayerDirectory } from '@rookscout/core/players/playerDirectory.js';
import { createWorkSlicer } from '../library/workSlicer.js';
import { loadOpeningIndex } from '../openingIndex.js';
import { createSqliteMasterStore, createSqlitePlayerStore } from './sqliteStores.js';

export const isPackCursor = (cursor) => /^\d+$/.test(cursor);

const encodeCursor = (position) => position && String(position);
const decodeCursor = (cursor) => (cursor ? Number(cursor) : undefined);

export function createPackReader(database) {
  const masters = createMasterReader(createSqliteMasterStore(database));
  const playerStore = createSqlitePlayerStore(database);
  const players = createPlayerDirectory(playerStore);
  const gameSearch = createGameSearch({ masters, players, loadOpeningIndex });

  return {
    explore: (params) => masters.explore(ExplorerQuerySchema.parse(params)),

    readGame: masters.readGame,

    async searchGames({ cursor, ...params }) {
      const criteria = { ...GameSearchQuerySchema.parse(params), beforeId: decodeCursor(cursor) };
      const { nextBeforeId, ...page } = await gameSearch.searchGames(criteria);
      return { ...page, nextCursor: encodeCursor(nextBeforeId) };
    },

    async searchPlayers({ name, federation, title, cursor }) {
      const federations = federation ? [federation] : undefined;
      const page = await players.searchPlayers({
        name: name?.trim(),
        federations,
        title,
        offset: decodeCursor(cursor),
      });
      return { players: page.players, nextCursor: encodeCursor(page.nextOffset) };
    },

    matchEntries: async (entries) => ({ matches: await players.matchEntries(entries) }),

    /** Resolves to the player's dossier, or to null unless it has more games than `savedDossier`. */
    async readLargerDossier(playerId, savedDossier) {
      const [player] = isClubPlayerId(playerId) ? [] : await players.readPlayers([playerId]);
      if (!player || player.gameCount <= (savedDossier?.player.gameCount ?? -1)) return null;
      // A pack holds only public links, while a saved dossier also has the user's own.
      const publicLinks = await playerStore.readPublicLinks(Number(playerId));
      const links =
        savedDossier?.links ?? publicLinks.map((link) => ({ playerId, ...link, isPrivate: false }));
      const nameIds = await players.readNameIds(playerId);
      return buildDossier({ player, links, nameIds }, masters, createWorkSlicer());
    },
  };
}
