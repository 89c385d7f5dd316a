// Keeps analyses in the device database. A draft (edited, and in no file) stays until the user
// deletes it; of the games that were only viewed or are in a file, the newest few are kept.
import { formatMoveNumber, getNode, getNodePath } from '@rookscout/core/chess/game.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { Mutex } from 'async-mutex';
import { withMigrations } from './migrateDatabase.js';

const MAX_VIEWED_COUNT = 10;

const MIGRATIONS = [
  {
    id: 'create_analyses',
    statements: [
      `CREATE TABLE analyses (
        id TEXT PRIMARY KEY,
        owner_id TEXT,
        library_game_id TEXT,
        is_draft INTEGER NOT NULL,
        view TEXT NOT NULL,
        updated_at INTEGER NOT NULL
      )`,
      // A table of its own, so that stepping through a large game does not rewrite its PGN.
      `CREATE TABLE analysis_games (
        analysis_id TEXT PRIMARY KEY REFERENCES analyses ON DELETE CASCADE,
        pgn TEXT NOT NULL
      )`,
    ],
  },
];

// A guest's analyses have no owner, and stay visible after signing in.
const IS_VISIBLE = '(owner_id IS NULL OR owner_id = ?)';
const UPSERT_ANALYSIS = `
  INSERT INTO analyses (id, owner_id, library_game_id, is_draft, view, updated_at)
  VALUES (?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    owner_id = excluded.owner_id, library_game_id = excluded.library_game_id,
    is_draft = excluded.is_draft, view = excluded.view,
    updated_at = CASE WHEN ? THEN updated_at ELSE excluded.updated_at END`;
const UPSERT_GAME = 'INSERT OR REPLACE INTO analysis_games (analysis_id, pgn) VALUES (?, ?)';
const DELETE_DUPLICATES = 'DELETE FROM analyses WHERE library_game_id = ? AND id <> ?';
const DELETE_OLDEST_VIEWED = `
  DELETE FROM analyses WHERE id IN (
    SELECT id FROM analyses WHERE NOT is_draft AND owner_id IS ?
    ORDER BY updated_at DESC, rowid DESC LIMIT -1 OFFSET ${MAX_VIEWED_COUNT}
  )`;

/** What a list shows of an analysis, and where it reopens. */
function describeView({ game, nodeId, orientation }) {
  const node = getNode(game, nodeId);
  const { White, Black, Event } = game.headers;
  return {
    headers: { White, Black, Event },
    fen: node.fen,
    lastMove: node.uci,
    moveText: node.san && `${formatMoveNumber(node)} ${node.san}`,
    path: getNodePath(game, nodeId),
    orientation,
  };
}

export function createAnalysisHistory({ openDatabase, sessionStore }) {
  const database = withMigrations(openDatabase('analysis.sqlite'), MIGRATIONS);
  const mutex = new Mutex();
  let lastSaved = null;

  /** With `keepsOrder`, a stored analysis does not become the most recent one. */
  async function saveAnalysis(analysis, { keepsOrder = false } = {}) {
    const { id, ownerId, game, libraryGame, isEdited } = analysis;
    const libraryGameId = libraryGame?.id ?? null;
    const isDraft = isEdited && libraryGameId === null;
    const view = JSON.stringify(describeView(analysis));
    const isGameStored = lastSaved?.id === id && lastSaved.game === game;
    await database.executeBatch([
      [UPSERT_ANALYSIS, [id, ownerId, libraryGameId, isDraft, view, Date.now(), keepsOrder]],
      ...(isGameStored ? [] : [[UPSERT_GAME, [id, writePgn(game)]]]),
      [DELETE_DUPLICATES, [libraryGameId, id]],
      [DELETE_OLDEST_VIEWED, [ownerId]],
    ]);
    lastSaved = analysis;
  }

  async function findAnalysis(id, userId) {
    const { rows } = await database.execute(
      `SELECT * FROM analyses JOIN analysis_games ON analysis_id = id WHERE id = ? AND ${IS_VISIBLE}`,
      [id, userId],
    );
    if (rows.length === 0) return null;
    const [row] = rows;
    const { path, orientation } = JSON.parse(row.view);
    return {
      pgn: row.pgn,
      path,
      orientation,
      isEdited: Boolean(row.is_draft),
      libraryGameId: row.library_game_id,
    };
  }

  /** Lists the newest first, without their games. */
  async function listAnalyses(userId) {
    const { rows } = await database.execute(
      `SELECT * FROM analyses WHERE ${IS_VISIBLE} ORDER BY updated_at DESC, rowid DESC`,
      [userId],
    );
    return rows.map((row) => ({
      ...JSON.parse(row.view),
      id: row.id,
      isDraft: Boolean(row.is_draft),
      updatedAt: row.updated_at,
    }));
  }

  async function deleteAnalysis(id) {
    lastSaved = null;
    await database.execute('DELETE FROM analyses WHERE id = ?', [id]);
  }

  sessionStore.subscribe(({ deletedUserId }) => {
    if (!deletedUserId) return;
    database
      .execute('DELETE FROM analyses WHERE owner_id = ?', [deletedUserId])
      .catch(console.warn);
  });

  return {
    saveAnalysis,
    findAnalysis,
    listAnalyses,
    deleteAnalysis,
    /** Runs loads and saves that take several steps one at a time. */
    runExclusive: (operation) => mutex.runExclusive(operation),
  };
}
