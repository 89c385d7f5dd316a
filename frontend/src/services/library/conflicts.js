// Conflict copies, which hold the version of a game that lost to a newer one, and refused edits.
import { MAX_NAME_LENGTH } from '@rookscout/core/contracts/library.js';
import { mergeGames } from '@rookscout/core/library/mergeGames.js';
import { readStoredGame } from '@rookscout/core/library/storedGame.js';
import { insertFile } from './containers.js';
import { IS_LISTED_GAME, prepareGameContent, SUMMARY_COLUMNS, toGameSummary } from './gameRows.js';
import { createGame, replaceContent, requireGameRow } from './gameWrites.js';
import { selectRow, selectRows } from './rows.js';

export async function listConflicts(database) {
  const rows = await selectRows(
    database,
    `SELECT ${SUMMARY_COLUMNS}, conflictOf,
       NOT EXISTS (SELECT 1 FROM games WHERE id = copy.conflictOf AND ${IS_LISTED_GAME}) AS isGameDeleted
     FROM games AS copy WHERE conflictOf IS NOT NULL AND NOT deleted ORDER BY updatedAt DESC, id`,
  );
  return rows.map((row) => ({
    ...toGameSummary(row),
    gameId: row.conflictOf,
    isGameDeleted: Boolean(row.isGameDeleted),
  }));
}

export async function discardConflict(edit, id) {
  await edit.updateContent({ deleted: true }, 'id = ? AND conflictOf IS NOT NULL', [id]);
}

async function restoreAsNewGame(edit, { fileId, white, black }, game) {
  if (!(await selectRow(edit, 'SELECT id FROM files WHERE id = ?', [fileId]))) {
    const name = `${white || '?'} – ${black || '?'}`.slice(0, MAX_NAME_LENGTH);
    await insertFile(edit, { id: fileId, name });
    // Without field times, the file's real name and folder win if the server still has them.
    await edit.execute("UPDATE files SET changedAt = '{}' WHERE id = ?", [fileId]);
  }
  return { gameId: (await createGame(edit, { fileId, game })).id };
}

/** Merges a conflict copy into its game. It becomes a game of its own if there is none to merge with. */
export async function mergeConflict(edit, id) {
  const copyRow = await requireGameRow(edit, id);
  if (copyRow.deleted) return { gameId: copyRow.conflictOf };
  await discardConflict(edit, id);

  const keptGame = readStoredGame(copyRow.pgn);
  const sql = `SELECT * FROM games WHERE id = ? AND ${IS_LISTED_GAME}`;
  const gameRow = await selectRow(edit, sql, [copyRow.conflictOf]);
  const mergedGame = gameRow && mergeGames(readStoredGame(gameRow.pgn), keptGame);
  if (!mergedGame) return restoreAsNewGame(edit, copyRow, keptGame);

  await replaceContent(edit, gameRow, await prepareGameContent(mergedGame));
  return { gameId: gameRow.id };
}

/** An import is one entry, with its file's name and its `gameCount`. */
export function listRefusedEdits(database) {
  const isRefused = 'editSequence IS NOT NULL AND refusal IS NOT NULL';
  const isRefusedAlone = `${isRefused} AND importId IS NULL`;
  return selectRows(
    database,
    `SELECT 'import' AS type, importId AS id, (SELECT name FROM files WHERE files.id = fileId) AS name,
       refusal AS reason, COUNT(*) AS gameCount
     FROM games WHERE ${isRefused} AND importId IS NOT NULL GROUP BY importId
     UNION ALL SELECT 'folder', id, name, refusal, NULL FROM folders WHERE ${isRefusedAlone}
     UNION ALL SELECT 'file', id, name, refusal, NULL FROM files WHERE ${isRefusedAlone}
     UNION ALL SELECT 'game', id, trim(white || ' – ' || black, ' –'), refusal, NULL
       FROM games WHERE ${isRefusedAlone}`,
  );
}
