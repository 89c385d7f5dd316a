// E-mailed codes that prove ownership of an address: random, hashed, single-use and expiring.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@rookscout/core/contracts/accounts.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes } from '../../../db/schema/accounts.js';
import { computeSignature, deriveKey } from '../crypto.js';
import { addMilliseconds } from '../time.js';
import { buildCodeMessage } from './codeMessages.js';
import { findCredentials } from './users.js';

const CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_DELIVERY_ATTEMPTS = 6;

export function createSignInCodes({ db, clock, jobs, mailer, settings, attemptLimits }) {
  // A keyed hash, because a plain one of so short a code could be reversed by enumeration.
  const hashKey = deriveKey(settings.authSecret, 'sign-in code');
  const hashCode = (email, code) => computeSignature(hashKey, `${email} ${code}`);

  /** Does the same work for every address, so that timing does not reveal who has an account. */
  async function requestCode(codeRequest, ipAddress) {
    await attemptLimits.countCodeRequest({ email: codeRequest.email, ipAddress });
    await jobs.add('sendSignInCode', codeRequest, {
      maxAttempts: MAX_DELIVERY_ATTEMPTS,
      priority: -1,
    });
  }

  /** The worker generates the code, so that it is never stored in the job queue. */
  async function sendCode({ email, purpose, locale }) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAt = addMilliseconds(clock.now(), CODE_LIFETIME_MS);
    await db
      .insert(signInCodes)
      .values({ email, purpose, codeHash: hashCode(email, code), expiresAt });
    const effect = (await findCredentials(db, email)) ? purpose : 'register';
    await mailer.sendMessage(email, buildCodeMessage({ code, effect, locale }));
  }

  /** Mail can arrive out of order, so any unexpired code serves; an attempt counts against all. */
  async function redeemCode({ email, purpose, code }) {
    const isForAddress = and(eq(signInCodes.email, email), eq(signInCodes.purpose, purpose));
    const candidates = await db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          isForAddress,
          gt(signInCodes.expiresAt, clock.now()),
          lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        ),
      )
      .returning();
    const isMatch = ({ codeHash }) => codeHash === hashCode(email, code);
    // Of two simultaneous requests, only one deletes the row.
    const deletedCodes = candidates.some(isMatch)
      ? await db.delete(signInCodes).where(isForAddress).returning()
      : [];
    if (!deletedCodes.some(isMatch)) {
      throw new AppError('invalid_code', 'code is wrong, expired, used or out of attempts');
    }
  }

  return { requestCode, sendCode, redeemCode };
}
