import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const RELEASE_GRACE_PERIOD_MS = 2000;

/**
 * Frees the pool slots of lost connections. The Socket.IO adapter never releases its lost client,
 * nor does Drizzle when BEGIN fails, so a few PostgreSQL restarts would exhaust the pool.
 */
function reclaimLostConnections(pool) {
  const checkedOutClients = new Set();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    const reclaimClient = () => checkedOutClients.has(client) && client.release(true);
    client.once('end', () => setTimeout(reclaimClient, RELEASE_GRACE_PERIOD_MS).unref());
  });
}

/** Returns a connection pool and Drizzle over it. Connections open on first use. */
export function connectDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', (error) => logger.error('An idle PostgreSQL connection failed', error));
  // Without a listener, losing a checked-out connection would end the process. Its holder gets
  // the error from the failing query.
  pool.on('connect', (client) => client.on('error', () => {}));
  reclaimLostConnections(pool);
  return { pool, db: drizzle({ client: pool, casing: 'snake_case' }) };
}
