// What `npm run dev` puts in the database, in order. Every step runs at every start, so each one
// is idempotent and quick when its data is there.
import { seedAccounts } from './accounts.js';
import { seedGames } from './games.js';

export const SEED_STEPS = [
  { name: 'accounts', run: seedAccounts },
  { name: 'games', run: seedGames },
];
