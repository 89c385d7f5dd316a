import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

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
  return { pool, db: drizzle({ client: pool, casing: 'snake_case' }) };
}
