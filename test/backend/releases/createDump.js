// Records this version's stored formats for dumps.test.js. Run it once for each release:
//   node test/backend/releases/createDump.js
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIRECTORY } from '../../../backend/db/migrate.js';
import { runAdmin } from '../../support/runAdmin.js';
import { startTestServer } from '../../support/testServer.js';
import { createOwnerData, insertSharedData, SERVER_OPTIONS } from '../access/ownerData.js';

const MASTER_GAME =
  '[White "Doe, Ada"]\n[Black "Roe, Ben"]\n[Result "1-0"]\n\n1. d4 Nf6 2. c4 e6 1-0\n';
const DUMP_OPTIONS = [
  '--data-only',
  '--column-inserts',
  '--schema=public',
  '--exclude-table=rate_limit_counters',
];

async function loadMasterGame(databaseUrl) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rookscout-dump-'));
  const pgnPath = path.join(directory, 'masters.pgn');
  writeFileSync(pgnPath, MASTER_GAME);
  await runAdmin(databaseUrl, ['games', 'load', pgnPath]);
  rmSync(directory, { recursive: true });
}

const server = await startTestServer(SERVER_OPTIONS);
await insertSharedData(server);
await loadMasterGame(server.databaseUrl);
await createOwnerData(server);
const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, server.databaseUrl], { encoding: 'utf8' });
await server.stop();

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
// Leaves out pg_dump's comments, and its commands that only psql understands.
const statements = dump.replace(/^(--|\\).*\n+/gm, '');
writeFileSync(
  new URL(`${version}.sql`, import.meta.url),
  `-- Migrations: ${migrationCount}\n${statements}`,
);
