// The dossiers and tournament packs that each account keeps on this device.
import { withMigrations } from '../migrateDatabase.js';

/** Dossiers outside any pack are kept for this many of the most recently used opponents. */
const MAX_RECENT_DOSSIERS = 50;

const MIGRATIONS = [
  {
    id: 'create-tables',
    statements: [
      `CREATE TABLE dossiers (
        userId TEXT NOT NULL, playerId TEXT NOT NULL, savedAt INTEGER NOT NULL, openedAt INTEGER,
        player TEXT NOT NULL, dossier TEXT NOT NULL, PRIMARY KEY (userId, playerId))`,
      `CREATE TABLE packs (
        id INTEGER PRIMARY KEY AUTOINCREMENT, userId TEXT NOT NULL, name TEXT NOT NULL,
        players TEXT NOT NULL)`,
    ],
  },
];

const DELETE_OLD_DOSSIERS = `
  DELETE FROM dossiers WHERE rowid IN (
    SELECT rowid FROM dossiers WHERE userId = ? AND playerId NOT IN (
      SELECT json_extract(value, '$.id') FROM packs, json_each(packs.players) WHERE packs.userId = ?)
    ORDER BY coalesce(openedAt, savedAt) DESC LIMIT -1 OFFSET ${MAX_RECENT_DOSSIERS})`;

function createAccountStore(database, userId) {
  const selectRows = async (sql, ...params) =>
    (await database.execute(sql, [userId, ...params])).rows;

  return {
    /** Resolves to `{ dossier, savedAt }`, or null. */
    async readDossier(playerId) {
      const [row] = await selectRows(
        'SELECT * FROM dossiers WHERE userId = ? AND playerId = ?',
        playerId,
      );
      return row ? { dossier: JSON.parse(row.dossier), savedAt: row.savedAt } : null;
    },

    saveDossier({ dossier, savedAt }) {
      const { player } = dossier;
      return database.executeBatch([
        [
          `INSERT INTO dossiers (userId, playerId, savedAt, player, dossier) VALUES (?, ?, ?, ?, ?)
           ON CONFLICT (userId, playerId) DO UPDATE
           SET savedAt = excluded.savedAt, player = excluded.player, dossier = excluded.dossier`,
          [userId, player.id, savedAt, JSON.stringify(player), JSON.stringify(dossier)],
        ],
        [DELETE_OLD_DOSSIERS, [userId, userId]],
      ]);
    },

    markOpened: (playerId) =>
      database.execute('UPDATE dossiers SET openedAt = ? WHERE userId = ? AND playerId = ?', [
        Date.now(),
        userId,
        playerId,
      ]),

    /** Resolves to `[{ player, savedAt, openedAt }]`, last opened first. */
    async listDossiers() {
      const rows = await selectRows(
        'SELECT player, savedAt, openedAt FROM dossiers WHERE userId = ? ORDER BY openedAt DESC',
      );
      return rows.map((row) => ({ ...row, player: JSON.parse(row.player) }));
    },

    async listPacks() {
      const rows = await selectRows(
        'SELECT id, name, players FROM packs WHERE userId = ? ORDER BY id DESC',
      );
      return rows.map((row) => ({ ...row, players: JSON.parse(row.players) }));
    },

    async createPack({ name, players }) {
      const sql = 'INSERT INTO packs (userId, name, players) VALUES (?, ?, ?) RETURNING id';
      const [pack] = await selectRows(sql, name, JSON.stringify(players));
      return pack;
    },

    deletePack: (packId) =>
      database.execute('DELETE FROM packs WHERE userId = ? AND id = ?', [userId, packId]),

    deleteAll: () =>
      database.executeBatch([
        ['DELETE FROM packs WHERE userId = ?', [userId]],
        ['DELETE FROM dossiers WHERE userId = ?', [userId]],
      ]),
  };
}

/** `getStore()` is bound to the account of that moment, so a slow download cannot land in another's. */
export function createPreparationStores({ openDatabase, sessionStore }) {
  const database = withMigrations(openDatabase('preparation.sqlite'), MIGRATIONS);
  sessionStore.subscribe(({ deletedUserId }) => {
    if (deletedUserId) createAccountStore(database, deletedUserId).deleteAll().catch(console.warn);
  });
  return {
    getStore: () => createAccountStore(database, sessionStore.getSession()?.user.id ?? null),
  };
}
