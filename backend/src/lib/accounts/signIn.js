import { AppError } from '@rookscout/core/contracts/errors.js';
import { findCredentials } from './users.js';

export function createSignIn({ db, passwords, sessions }) {
  async function signInWithPassword({ email, password }) {
    const credentials = await findCredentials(db, email);
    if (!(await passwords.verifyPassword(password, credentials?.passwordHash))) {
      throw new AppError('invalid_credentials', 'email and password do not match an account');
    }
    return sessions.startSession(credentials.id);
  }

  return { signInWithPassword };
}
