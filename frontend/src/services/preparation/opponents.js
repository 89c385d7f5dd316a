// An opponent is a dossier opened and merged with that player's games from the user's files.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { openDossier } from '@rookscout/core/masters/preparation/dossier.js';
import {
  addImportedGames,
  readImportedGames,
} from '@rookscout/core/masters/preparation/importedGames.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import { isNameOfPlayer, listNamesakes } from '@rookscout/core/players/nameIdentity.js';
import { lruMemoize } from '@reduxjs/toolkit';

/** Resolves to the PGN of the games in `library` that the dossier's player may have played. */
export async function exportOpponentGames(library, dossier) {
  const playerNames = (await library.listPlayerNames())
    .map(({ name }) => name)
    .filter(
      (name) =>
        isNameOfPlayer({ name }, dossier) || listNamesakes(name, [dossier.player]).length > 0,
    );
  if (playerNames.length === 0) return '';
  const gameIds = await library.listGameIds({ playerNames });
  const chunks = [];
  for await (const chunk of library.exportPgn({ gameIds })) chunks.push(chunk);
  return chunks.join('');
}

/** Identifies a game for the analysis board's `opponent` source. */
export const toOpponentGameId = (playerId, game) => `${game.id}:${playerId}`;

export function createOpponents({ dossiers, libraries, sessionStore }) {
  let lastOpponent = null;

  /** Returns `{ player, links, games, masterBook }`. */
  const openOpponent = lruMemoize((dossier, importedPgn) => {
    const { games, masterBook } = openDossier(dossier);
    const importedGames = readImportedGames(importedPgn, (name) => isNameOfPlayer(name, dossier));
    const { player, links } = dossier;
    lastOpponent = { player, links, games: addImportedGames(games, importedGames), masterBook };
    return lastOpponent;
  });

  async function loadOpponent(playerId) {
    if (lastOpponent?.player.id === playerId) return lastOpponent;
    const { dossier } = await dossiers.readDossier(playerId);
    return openOpponent(dossier, await exportOpponentGames(libraries.getLibrary(), dossier));
  }

  async function loadGame(opponentGameId) {
    const [, gameId, playerId] = /^(-?\d+):(.*)$/.exec(opponentGameId);
    const game = (await loadOpponent(playerId)).games.find(({ id }) => id === Number(gameId));
    if (!game) throw new AppError('not_found', `Player ${playerId} has no game with id ${gameId}`);
    return unpackGame(game, game.labels);
  }

  // An opponent includes games from the user's files, which the next account must not open.
  sessionStore.subscribe(({ user }) => {
    if (user) return;
    lastOpponent = null;
    openOpponent.clearCache();
  });

  return { openOpponent, loadGame };
}
