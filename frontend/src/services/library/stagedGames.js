// Writes many games as one edit without holding the database for long. They are stored in short
// transactions, between which other reads and edits run, and stay hidden until they are published.
import { appendGameRows, openFileForGames, stampNewGame } from './gameWrites.js';
import { purgeUnusedIndexRows } from './positionStore.js';
import { selectRows } from './rows.js';

const GAMES_PER_WRITE = 250;
// Lets a screen's chain of queries through, each of which would otherwise wait for a write.
const PAUSE_MS = 25;

/** Returns the stage: the columns that all of its games share. The file need not exist yet. */
export async function openStage(edit, { fileId, importId }) {
  await edit.execute('INSERT INTO stagedEdits VALUES (?)', [edit.sequence]);
  return { fileId, importId, ...stampNewGame(edit) };
}

/** Returns the games' ids. `onProgress(fraction)` may throw to stop. */
export async function stageGames(database, stage, { contents, onProgress }) {
  const gameIds = [];
  while (gameIds.length < contents.length) {
    if (gameIds.length > 0) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    const chunk = contents.slice(gameIds.length, gameIds.length + GAMES_PER_WRITE);
    gameIds.push(
      ...(await database.transaction((transaction) => appendGameRows(transaction, chunk, stage))),
    );
    onProgress(gameIds.length / contents.length);
  }
  return gameIds;
}

export async function publishStage(edit, { fileId, editSequence }, { gameCount, sizeBytes }) {
  await openFileForGames(edit, fileId);
  await edit.execute('DELETE FROM stagedEdits WHERE sequence = ?', [editSequence]);
  await edit.execute(
    `INSERT INTO fileTotals (fileId, gameCount, sizeBytes) VALUES (?, ?, ?) ON CONFLICT DO UPDATE
     SET gameCount = gameCount + excluded.gameCount, sizeBytes = sizeBytes + excluded.sizeBytes`,
    [fileId, gameCount, sizeBytes],
  );
}

export async function discardStage(transaction, { editSequence }) {
  await transaction.execute('DELETE FROM games WHERE refusal IS NULL AND editSequence = ?', [
    editSequence,
  ]);
  await transaction.execute('DELETE FROM stagedEdits WHERE sequence = ?', [editSequence]);
  await purgeUnusedIndexRows(transaction);
}

/** At launch, any stage is one that a crash interrupted. */
export async function discardAllStages(transaction) {
  const stages = await selectRows(transaction, 'SELECT sequence AS editSequence FROM stagedEdits');
  for (const stage of stages) await discardStage(transaction, stage);
}
