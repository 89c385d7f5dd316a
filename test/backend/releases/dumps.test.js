// Each .sql file here holds the data of one release. Every later version must migrate and read it.
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { users } from '../../../backend/db/schema/accounts.js';
import { MIGRATIONS_DIRECTORY } from '../../../backend/db/migrate.js';
import { createEmptyTestDatabase } from '../../support/testDatabase.js';
import { useTestServer } from '../../support/testServer.js';
import { OWNER_PASSWORD, PLAYER_ID } from '../access/ownerData.js';

const OPEN_GAME_FEN = 'rnbqkbnr/pppp1ppp/8/4p3/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 0 2';

const dumpNames = readdirSync(new URL('.', import.meta.url)).filter((name) =>
  name.endsWith('.sql'),
);

async function applyFirstMigrations(db, migrationCount) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rookscout-migrations-'));
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journalPath));
  writeFileSync(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(db, { migrationsFolder: directory });
  rmSync(directory, { recursive: true });
}

async function restoreDump(dumpName) {
  const dump = readFileSync(new URL(dumpName, import.meta.url), 'utf8');
  const database = await createEmptyTestDatabase();
  const db = drizzle(database.url);
  await applyFirstMigrations(db, Number(/^-- Migrations: (\d+)/.exec(dump)[1]));
  await db.$client.query(dump).finally(() => db.$client.end());
  return database;
}

describe.each(dumpNames)('the dump %s', (dumpName) => {
  const server = useTestServer({ createDatabase: () => restoreDump(dumpName) });
  let owner;

  beforeAll(async () => {
    const [{ email }] = await server.db.select().from(users);
    const { body } = await server.guest.post('/auth/login', { email, password: OWNER_PASSWORD });
    owner = server.createClient(() => body.accessToken);
  });

  test.each([
    ['/me', { user: { tier: 'subscriber', role: 'organiser' } }],
    [
      '/sync',
      { folders: [{ name: 'OwnerSecret' }], games: [{ pgn: expect.stringContaining('1. e4 e5') }] },
    ],
    [`/explorer?fen=${START_FEN}`, { moves: [{ san: 'd4', games: 1, white: 100 }] }],
    ['/master-games/1', { game: { pgn: expect.stringContaining('1. d4 Nf6 2. c4 e6 1-0') } }],
    [`/players/${PLAYER_ID}/links`, { links: [{ handle: 'OwnerSecret' }] }],
    ['/followed-players', { players: [{ name: 'Doe, Ada' }] }],
    ['/broadcasts', { broadcasts: [{ name: 'Open' }] }],
    ['/cloud', { sessions: [{ ratePerMinuteCents: 5 }] }],
    ['/puzzles', { progress: { solvedCount: 1 } }],
  ])('answers GET %s', async (url, expected) => {
    expect((await owner.get(url)).body).toMatchObject(expected);
  });

  test('answers a position search', async () => {
    const { body } = await owner.post('/positions/search', { fen: OPEN_GAME_FEN });

    expect(body.hits).toMatchObject([{ ply: 2 }]);
  });
});
