import { drizzle } from 'drizzle-orm/node-postgres';

/** Like Drizzle's transaction, but `operation({ client, db })` also gets the client, for COPY. */
export async function withClientTransaction(pool, beginStatement, operation) {
  const client = await pool.connect();
  let isCommitted = false;
  try {
    await client.query(beginStatement);
    const result = await operation({ client, db: drizzle({ client, casing: 'snake_case' }) });
    await client.query('COMMIT');
    isCommitted = true;
    return result;
  } finally {
    // Closing the connection rolls back, even in the middle of a COPY.
    client.release(!isCommitted);
  }
}
