// Builds the services that the API and the worker hand to routes, socket events and jobs.
import { createMasterReader } from '@rookscout/core/masters/masterReader.js';
import { setImmediate } from 'node:timers/promises';
import { createGameSearch } from '@rookscout/core/masters/search/gameSearch.js';
import { createAccessTokens } from './lib/accounts/accessTokens.js';
import { createAccounts } from './lib/accounts/accounts.js';
import { createAttemptLimits } from './lib/accounts/attemptLimits.js';
import { createIdentityProvider } from './lib/accounts/identityProvider.js';
import { createPasswords } from './lib/accounts/passwords.js';
import { createSessions } from './lib/accounts/sessions.js';
import { createSignIn } from './lib/accounts/signIn.js';
import { createSignInCodes } from './lib/accounts/signInCodes.js';
import { createBroadcastBoards } from './lib/broadcasts/boards.js';
import { createBroadcastEvaluator } from './lib/broadcasts/broadcastEvaluator.js';
import { createBroadcastEvents } from './lib/broadcasts/broadcastEvents.js';
import { createBroadcastFeed } from './lib/broadcasts/feed/broadcastFeed.js';
import { createOrganiserActions } from './lib/broadcasts/organiserActions.js';
import { createBroadcastStandings } from './lib/broadcasts/standings/broadcastStandings.js';
import { createCloudEngine } from './lib/cloud/cloudEngine.js';
import { createCloudWorker } from './lib/cloud/cloudWorker.js';
import { createCursors } from './lib/cursors.js';
import { createPgnParser } from './lib/library/pgnParser.js';
import { createMailer } from './lib/mailer.js';
import { createMetrics } from './lib/metrics.js';
import { createPostgresStore } from './lib/masters/postgresStore.js';
import { createPlayers } from './lib/players/players.js';
import { createQuotas } from './lib/quotas/quotas.js';
import { createSocketServer } from './lib/sockets/socketServer.js';
import { createTableBuilder } from './lib/tablebases/dtm/tableBuilder.js';
import { createFileVerifier } from './lib/tablebases/syzygy/fileVerifier.js';
import { createTablebases } from './lib/tablebases/tablebases.js';

/** Each service may use those above it. Without a `receiptVerifier`, receipts are refused. */
export function createServices(baseServices) {
  const services = { ...baseServices };
  services.io = createSocketServer(services);
  services.metrics = services.settings.metricsToken ? createMetrics(services) : null;
  services.mailer = createMailer(services);
  services.cursors = createCursors(services);
  services.quotas = createQuotas(services);
  services.passwords = createPasswords(services);
  services.accessTokens = createAccessTokens(services);
  services.sessions = createSessions(services);
  services.attemptLimits = createAttemptLimits(services);
  services.signInCodes = createSignInCodes(services);
  services.identityProvider = createIdentityProvider(services);
  services.signIn = createSignIn(services);
  services.accounts = createAccounts(services);
  services.pgnParser = createPgnParser();
  services.masters = createMasterReader(createPostgresStore(services.pool));
  services.cloudWorker = createCloudWorker(services);
  services.cloudEngine = createCloudEngine(services);
  services.players = createPlayers(services);
  services.gameSearch = createGameSearch(services);
  services.broadcastEvents = createBroadcastEvents(services);
  services.broadcastFeed = createBroadcastFeed(services);
  services.broadcastBoards = createBroadcastBoards(services);
  services.broadcastStandings = createBroadcastStandings(services);
  services.broadcastEvaluator = createBroadcastEvaluator(services);
  services.organiserActions = createOrganiserActions(services);
  services.tableBuilder = createTableBuilder(services);
  services.syzygyVerifier = createFileVerifier(services);
  services.tablebases = createTablebases(services);

  return services;
}

/** Closes every service that has a `close` method, dependants first. */
export async function closeServices({ io, pool, ...services }) {
  for (const service of Object.values(services).reverse()) await service?.close?.();
  await io.sockets.adapter.close();
  // The adapter queues a last query without awaiting it, and an ended pool would strand that.
  await setImmediate();
  await pool.end();
}
