// Creates, saves and moves games. `content` is what `prepareGameContent` returns.
import { nanoid } from '@reduxjs/toolkit';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { MAX_REVIEW_LENGTH } from '@rookscout/core/contracts/library.js';
import { extendsGame } from '@rookscout/core/library/mergeGames.js';
import { indexGames } from '@rookscout/core/library/positionIndex.js';
import { countUtf8Bytes, readStoredGame } from '@rookscout/core/library/storedGame.js';
import { SYNCED_FIELDS } from '@rookscout/core/library/syncedFields.js';
import { prepareGameContent } from './gameRows.js';
import { createPositionStore } from './positionStore.js';
import { IN_JSON_LIST, selectRow, upsertRows } from './rows.js';

/** Checks a file that is about to get games, and restores it if deleted. */
export async function openFileForGames(edit, fileId) {
  const file = await selectRow(edit, 'SELECT deleted FROM files WHERE id = ?', [fileId]);
  if (!file) throw new AppError('not_found', `No file has id ${fileId}`);
  if (file.deleted) await edit.updateFields('files', { deleted: false }, 'id = ?', [fileId]);
}

async function readLastSortKey(connection, fileId) {
  const sql = 'SELECT IFNULL(MAX(sortKey), 0) AS lastSortKey FROM games WHERE fileId = ?';
  return (await selectRow(connection, sql, [fileId])).lastSortKey;
}

export async function requireGameRow(connection, id) {
  const row = await selectRow(connection, 'SELECT * FROM games WHERE id = ?', [id]);
  if (!row) throw new AppError('not_found', `No game has id ${id}`);
  return row;
}

export function stampNewGame(edit) {
  const syncColumns = edit.stampNewRow(SYNCED_FIELDS.game);
  return { ...syncColumns, updatedAt: edit.time, isPgnEdited: true };
}

export function toContentColumns({ pgn, description }, review) {
  return { ...description, pgn, review, sizeBytes: countUtf8Bytes(pgn) + countUtf8Bytes(review) };
}

/** Indexes `contents` and stores them, with `columns`, at the end of the file `columns.fileId`. */
export async function appendGameRows(transaction, contents, columns) {
  const lastSortKey = await readLastSortKey(transaction, columns.fileId);
  const indexEntries = await indexGames(createPositionStore(transaction), contents);
  // A shared prefix keeps the ids together in the primary key's index.
  const idPrefix = nanoid();
  const rows = contents.map((content, index) => ({
    id: content.id ?? `${idPrefix}-${index}`,
    sortKey: lastSortKey + index + 1,
    indexEntry: indexEntries[index],
    ...columns,
    ...toContentColumns(content, content.review ?? null),
  }));
  await upsertRows(transaction, 'games', rows);
  return rows.map((row) => row.id);
}

/** Appends `contents` to a file and returns their ids. Each may bring an `id` and a `review`. */
export async function insertGames(edit, fileId, contents, importId = null) {
  await openFileForGames(edit, fileId);
  return appendGameRows(edit, contents, { fileId, importId, ...stampNewGame(edit) });
}

function serializeReview(review) {
  const text = review ? JSON.stringify(review) : null;
  if (text?.length > MAX_REVIEW_LENGTH) {
    throw new AppError('game_too_large', `The review exceeds ${MAX_REVIEW_LENGTH} characters`);
  }
  return text;
}

export async function createGame(edit, { fileId, game, review }) {
  const content = { ...(await prepareGameContent(game)), review: serializeReview(review) };
  const [id] = await insertGames(edit, fileId, [content]);
  return { id, version: 0 };
}

export async function replaceContent(edit, row, content) {
  const { positionKeys } = content;
  const store = createPositionStore(edit);
  const [indexEntry] = await indexGames(store, [{ indexEntry: row.indexEntry, positionKeys }]);
  const columns = { ...toContentColumns(content, row.review), indexEntry, deleted: false };
  const version = row.version + 1;
  await edit.updateContent({ ...columns, version }, 'id = ?', [row.id]);
  return { version };
}

async function keepAsConflict(edit, row, savedGame) {
  const replacedGame = readStoredGame(row.pgn);
  if (extendsGame(savedGame, replacedGame)) return;
  const columns = toContentColumns(await prepareGameContent(replacedGame), null);
  const identity = { id: nanoid(), fileId: row.fileId, sortKey: 0, conflictOf: row.id };
  await upsertRows(edit, 'games', [{ ...identity, ...stampNewGame(edit), ...columns }]);
}

/** If the game changed after the caller loaded `version`, that change is kept as a conflict. */
export async function saveGame(edit, { id, game, version }) {
  const row = await requireGameRow(edit, id);
  const content = await prepareGameContent(game);
  if (content.pgn === row.pgn) return { version: row.version };
  if (version !== row.version) await keepAsConflict(edit, row, game);
  return replaceContent(edit, row, content);
}

export async function saveReview(edit, id, review) {
  const reviewText = serializeReview(review);
  const { pgn } = await requireGameRow(edit, id);
  await edit.updateFields('games', { review: reviewText }, 'id = ?', [id]);
  const sizeBytes = countUtf8Bytes(pgn) + countUtf8Bytes(reviewText);
  await edit.execute('UPDATE games SET sizeBytes = ? WHERE id = ?', [sizeBytes, id]);
}

/** Moves games to the end of a file, in the order of `gameIds`. */
export async function moveGames(edit, gameIds, fileId) {
  await openFileForGames(edit, fileId);
  const sortKey = (await readLastSortKey(edit, fileId)) + 1;
  const idList = JSON.stringify(gameIds);
  await edit.updateFields('games', { fileId, sortKey }, `id ${IN_JSON_LIST}`, [idList]);
  await edit.execute(
    'UPDATE games SET sortKey = sortKey + item.key FROM json_each(?) AS item WHERE games.id = item.value',
    [idList],
  );
}
