import { jest } from '@jest/globals';
import { createNativeDatabaseOpener } from '../../../frontend/src/services/native/database.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';

const INSERT_GAME = 'INSERT INTO games (id) VALUES (?)';

describe('the database handle', () => {
  let database;

  beforeEach(async () => {
    database = openTestDatabase();
    await database.execute('CREATE TABLE games (id INTEGER PRIMARY KEY)');
  });

  async function readGameIds() {
    const { rows } = await database.execute('SELECT id FROM games');
    return rows.map(({ id }) => id);
  }

  function insertAndFail(id) {
    return database.transaction(async ({ execute }) => {
      await execute(INSERT_GAME, [id]);
      throw new Error('Refused');
    });
  }

  test("resolves a transaction with its callback's value", async () => {
    expect(await database.transaction(async () => 'saved')).toBe('saved');
  });

  test('rolls back a transaction whose callback throws', async () => {
    await expect(insertAndFail(1)).rejects.toThrow('Refused');
    expect(await readGameIds()).toEqual([]);
  });

  test('keeps a concurrent write out of a transaction that rolls back', async () => {
    await Promise.allSettled([insertAndFail(1), database.execute(INSERT_GAME, [2])]);
    expect(await readGameIds()).toEqual([2]);
  });

  test('reports the cause when SQLite has already rolled back', async () => {
    const transaction = database.transaction(({ execute }) =>
      execute('INSERT OR ROLLBACK INTO games (id) VALUES (1), (1)'),
    );
    await expect(transaction).rejects.toThrow('UNIQUE constraint failed');
  });
});

describe('the op-sqlite adapter', () => {
  function openOn(connection, { fs, options } = {}) {
    const sqlite = { open: () => ({ execute: async () => ({ rows: [] }), ...connection }) };
    return createNativeDatabaseOpener({ sqlite, fs })('games.sqlite', options);
  }

  test('returns blobs as Uint8Array', async () => {
    const execute = async () => ({ rows: [{ id: 7, moves: Uint8Array.of(1, 2).buffer }] });
    const { rows } = await openOn({ execute }).execute('SELECT id, moves FROM games');
    expect(rows).toEqual([{ id: 7, moves: Uint8Array.of(1, 2) }]);
  });

  test('nests batch params, so that a leading blob is not taken for a param list', async () => {
    const executeBatch = jest.fn();
    await openOn({ executeBatch }).executeBatch([[INSERT_GAME, [Uint8Array.of(1)]]]);
    expect(executeBatch).toHaveBeenCalledWith([[INSERT_GAME, [[Uint8Array.of(1)]]]]);
  });

  test('does not pass on an empty batch, which op-sqlite refuses', async () => {
    const executeBatch = jest.fn();
    await openOn({ executeBatch }).executeBatch([]);
    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('excludes the directory of a database that is not backed up', () => {
    const fs = { mkdir: jest.fn(async () => {}) };
    const getDbPath = () => '/Library/NoBackup/games.sqlite';
    openOn({ getDbPath }, { fs, options: { isBackedUp: false } });
    expect(fs.mkdir).toHaveBeenCalledWith('/Library/NoBackup', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});
