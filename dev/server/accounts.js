// The test logins of dev/accounts.json, and the seed step that creates them.
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@rookscout/core/time.js';
import { users } from '../../backend/db/schema/accounts.js';
import { saveSubscription } from '../../backend/src/lib/accounts/subscriptions.js';
import { findCredentials } from '../../backend/src/lib/accounts/users.js';
import { addMilliseconds } from '../../backend/src/lib/time.js';

const SUBSCRIPTION_PERIOD_MS = 365 * DAY_MS;
const PRIVILEGES = { subscriber: { tier: 'subscriber' }, organiser: { role: 'organiser' } };

export const DEV_ACCOUNTS = JSON.parse(
  readFileSync(new URL('../accounts.json', import.meta.url), 'utf8'),
);

/** Creates a confirmed account without sending mail, and returns its id. */
export async function insertAccount({ db, clock, passwords }, { email, password, role, tier }) {
  const passwordHash = password && (await passwords.hashPassword(password));
  const [{ id }] = await db
    .insert(users)
    .values({ email, passwordHash, role, createdAt: clock.now() })
    .returning();
  if (tier === 'subscriber') {
    const periodEnd = addMilliseconds(clock.now(), SUBSCRIPTION_PERIOD_MS);
    await saveSubscription(db, id, { status: 'active', periodEnd });
  }
  return id;
}

export async function seedAccounts(services) {
  for (const [name, login] of Object.entries(DEV_ACCOUNTS)) {
    const isSeeded = await findCredentials(services.db, login.email);
    if (!isSeeded) await insertAccount(services, { ...login, ...PRIVILEGES[name] });
  }
}
