// Builds the user's repertoires from the files marked as such, again only when a game has changed.
import { buildRepertoire } from '@rookscout/core/masters/preparation/repertoire.js';

const NO_LIMIT = -1;

export async function listRepertoireFiles(library, color) {
  const files = await library.listFiles();
  return files.filter((file) => file.repertoireColor === color && file.gameCount > 0);
}

async function parseRepertoire(library, summaries, color) {
  const games = [];
  // One at a time, so that the interface stays responsive between games.
  for (const { id } of summaries) games.push((await library.getGame(id))?.game);
  return buildRepertoire(games.filter(Boolean), color);
}

export function createRepertoires() {
  const cacheByColor = {};

  /** Resolves to null if no file with games is marked for `color`. */
  async function loadRepertoire(library, color) {
    const files = await listRepertoireFiles(library, color);
    const summaryLists = await Promise.all(
      files.map(({ id }) => library.listGames({ fileId: id, limit: NO_LIMIT })),
    );
    const summaries = summaryLists.flat();
    if (summaries.length === 0) return null;

    const signature = summaries.map(({ id, updatedAt }) => `${id} ${updatedAt}`).join();
    if (cacheByColor[color]?.signature === signature) return cacheByColor[color].repertoire;
    const repertoire = await parseRepertoire(library, summaries, color);
    cacheByColor[color] = { signature, repertoire };
    return repertoire;
  }

  return { loadRepertoire };
}
