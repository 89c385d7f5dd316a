// Runs in a Piscina thread: bcryptjs would otherwise stall the event loop.
import bcrypt from 'bcryptjs';

export function hashInput({ input, cost }) {
  return bcrypt.hashSync(input, cost);
}

export function compareInput({ input, hash }) {
  return bcrypt.compareSync(input, hash);
}
