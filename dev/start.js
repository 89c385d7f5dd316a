// `npm run dev`: the database, the API, the worker and the app's browser build.
import { parseArgs } from 'node:util';
import { queueMissingTables } from '../backend/src/lib/tablebases/dtm/buildQueue.js';
import { getDefaultDatabaseUrl } from '../backend/src/settings.js';
import { runUntilStopped } from '../backend/src/startup.js';
import { startReplay } from './broadcast/startReplay.js';
import { DEV_ACCOUNTS } from './server/accounts.js';
import { dropDatabase } from './server/databases.js';
import { startDevServer } from './server/startDevServer.js';

const DEFAULT_API_PORT = 4000;
const DEFAULT_WEB_PORT = 5173;

// backend/.env is not read: it may name a production database, which must get no test logins.
const environment = process.env;
const { values: flags } = parseArgs({
  options: { 'no-browser-build': { type: 'boolean' }, reset: { type: 'boolean' } },
});

async function startApp(apiUrl) {
  // Imported on demand, so that `npm run dev:server` does not load Vite.
  const { startBrowserBuild } = await import('./browser/startBrowserBuild.js');
  return startBrowserBuild({ port: Number(environment.WEB_PORT || DEFAULT_WEB_PORT), apiUrl });
}

function printSummary(server, app) {
  console.log('\nRookscout is running. Ctrl-C stops it.\n');
  if (app) console.log(`  App    ${app.url}`);
  console.log(`  API    ${server.url}`);
  console.log(`  Inbox  ${server.inbox.url}`);
  console.log('\nTest logins:');
  for (const [name, { email, password }] of Object.entries(DEV_ACCOUNTS)) {
    console.log(`  ${name.padEnd(12)}${email.padEnd(28)}${password}`);
  }
}

await runUntilStopped(async () => {
  const databaseUrl = environment.DATABASE_URL || getDefaultDatabaseUrl(environment);
  if (flags.reset) await dropDatabase(databaseUrl);
  console.log('Preparing the database…');
  const seed = environment.DEV_SEED ? environment.DEV_SEED.split(',') : undefined;
  const server = await startDevServer({
    databaseUrl,
    port: environment.PORT || DEFAULT_API_PORT,
    seed,
    environment,
  });
  await queueMissingTables(server.services);
  const hasReplay = seed?.includes('broadcasts') ?? true;
  const stopReplay = hasReplay ? await startReplay(server.url) : null;
  const app = flags['no-browser-build'] ? null : await startApp(server.url);
  printSummary(server, app);
  return async () => {
    await stopReplay?.();
    await Promise.all([app?.close(), server.stop()]);
  };
});
