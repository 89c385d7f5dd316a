// Every HTTP route. The router, the OpenAPI document and the isolation test all read this table.
import { createAccountRoutes } from './account.js';
import { createAuthRoutes } from './auth.js';
import { createBroadcastRoutes } from './broadcasts.js';
import { createCloudRoutes } from './cloud.js';
import { createExplorerRoutes } from './explorer.js';
import { createFileRoutes } from './files.js';
import { createOfflinePackRoutes } from './offlinePack.js';
import { createOperationsRoutes } from './operations.js';
import { createSyncRoutes } from './sync.js';
import { createOrganiserRoutes } from './organiser.js';
import { createPlayerRoutes } from './players.js';
import { createPuzzleRoutes } from './puzzles.js';
import { createTablebaseRoutes } from './tablebase.js';

const ROUTE_FACTORIES = [
  // Routes are matched in this order.
  createOperationsRoutes,
  createAuthRoutes,
  createAccountRoutes,
  createSyncRoutes,
  createFileRoutes,
  createExplorerRoutes,
  createOfflinePackRoutes,
  createCloudRoutes,
  createPlayerRoutes,
  createBroadcastRoutes,
  createOrganiserRoutes,
  createPuzzleRoutes,
  createTablebaseRoutes,
];

export function createRouteTable(services) {
  return ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(services));
}
