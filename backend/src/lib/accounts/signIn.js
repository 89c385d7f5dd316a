// The ways to start a session. An account is created, linked or given a password only on proof
// that the caller owns its address, so there is no unconfirmed account for anyone to take over.
import { EmailSchema } from '@rookscout/core/contracts/accounts.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { and, eq } from 'drizzle-orm';
import { providerIdentities, users } from '../../../db/schema/accounts.js';
import { findCredentials, updateUser } from './users.js';

function readVerifiedEmail(claims) {
  const { data: email } = EmailSchema.safeParse(claims.email);
  // Some issuers send the claim as a string.
  if (email && String(claims.email_verified) === 'true') return email;
  throw new AppError('provider_email_unverified', 'idToken has no verified email claim');
}

export function createSignIn(services) {
  const { db, clock, passwords, sessions, signInCodes, identityProvider, attemptLimits } = services;

  async function findOrCreateUserId({ email, locale }) {
    const [{ id }] = await db
      .insert(users)
      .values({ email, locale, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    return id;
  }

  async function signInWithPassword({ email, password }, ipAddress) {
    const credentials = await findCredentials(db, email);
    const isValid = await attemptLimits.limitPasswordCheck({ email, ipAddress }, () =>
      passwords.verifyPassword(password, credentials?.passwordHash),
    );
    const session = isValid && (await startPasswordSession(credentials));
    if (session) return session;
    throw new AppError('invalid_credentials', 'email and password do not match an account');
  }

  /** A reset that ran while the old password was being checked must not leave a session behind. */
  function startPasswordSession({ id, passwordHash }) {
    return db.transaction(async (transaction) => {
      const [unchangedUser] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
        .for('share');
      return unchangedUser && sessions.startSession(id, { transaction });
    });
  }

  async function signInWithCode({ email, code, locale }) {
    await signInCodes.redeemCode({ email, code, purpose: 'sign_in' });
    return sessions.startSession(await findOrCreateUserId({ email, locale }));
  }

  async function signInWithProvider({ idToken, locale }) {
    if (!identityProvider) throw new AppError('provider_unavailable', 'OIDC_ISSUER is not set');
    const claims = await identityProvider.verifyIdToken(idToken);
    const { iss: issuer, sub: subject } = claims;
    const [identity] = await db
      .select()
      .from(providerIdentities)
      .where(and(eq(providerIdentities.issuer, issuer), eq(providerIdentities.subject, subject)));
    if (identity) return sessions.startSession(identity.userId);

    const userId = await findOrCreateUserId({ email: readVerifiedEmail(claims), locale });
    await db.insert(providerIdentities).values({ issuer, subject, userId }).onConflictDoNothing();
    return sessions.startSession(userId);
  }

  return {
    signInWithCredentials(credentials, ipAddress) {
      if (credentials.idToken) return signInWithProvider(credentials);
      if (credentials.code) return signInWithCode(credentials);
      return signInWithPassword(credentials, ipAddress);
    },

    /** Registers a new address, or resets the password of a known one and ends its sessions. */
    async setPasswordWithCode({ email, code, password, locale }) {
      await signInCodes.redeemCode({ email, code, purpose: 'set_password' });
      const passwordHash = await passwords.hashPassword(password);
      const userId = await findOrCreateUserId({ email, locale });
      return db.transaction(async (transaction) => {
        await updateUser(transaction, userId, { passwordHash });
        await sessions.endUserSessions(userId, { transaction });
        return sessions.startSession(userId, { transaction });
      });
    },
  };
}
