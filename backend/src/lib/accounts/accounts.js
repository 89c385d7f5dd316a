// What a signed-in user can do to their own account.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { eq } from 'drizzle-orm';
import { providerIdentities, purchases, signInCodes } from '../../../db/schema/accounts.js';
import { findCredentials, readUser, updateUser } from './users.js';

export function createAccounts({ db, clock, jobs, passwords, sessions, attemptLimits }) {
  async function changeProfile(user, changes) {
    await updateUser(db, user.id, changes);
    return readUser({ db, clock }, user.id);
  }

  async function changePassword(user, { currentPassword, newPassword }, ipAddress) {
    const credentials = await findCredentials(db, user.email);
    const isValid = await attemptLimits.limitPasswordCheck({ email: user.email, ipAddress }, () =>
      passwords.verifyPassword(currentPassword, credentials?.passwordHash),
    );
    if (!isValid) throw new AppError('wrong_password', 'currentPassword does not match');

    const passwordHash = await passwords.hashPassword(newPassword);
    await db.transaction(async (transaction) => {
      await updateUser(transaction, user.id, { passwordHash });
      await sessions.endUserSessions(user.id, { transaction, exceptSessionId: user.sessionId });
    });
  }

  /** Closes every way into the account at once. A job removes its rows, which can be millions. */
  function deleteAccount(user) {
    return db.transaction(async (transaction) => {
      const changes = { email: null, passwordHash: null, deletedAt: clock.now() };
      await updateUser(transaction, user.id, changes);
      await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
      for (const table of [providerIdentities, purchases]) {
        await transaction.delete(table).where(eq(table.userId, user.id));
      }
      await sessions.endUserSessions(user.id, { transaction });
      await jobs.add('purgeDeletedAccounts', {}, { transaction });
    });
  }

  return { changeProfile, changePassword, deleteAccount };
}
