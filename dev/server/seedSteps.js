// What `npm run dev` puts in the database, in order. Every step runs at every start, so each one
// is idempotent and quick when its data is there.
import { seedAccounts } from './accounts.js';
import { seedGames } from './games.js';
import { seedOfflinePack } from './offlinePack.js';
import { seedPlayers } from './players.js';
import { seedPuzzles } from './puzzles.js';

export const SEED_STEPS = [
  { name: 'accounts', run: seedAccounts },
  { name: 'players', run: seedPlayers },
  { name: 'games', run: seedGames },
  { name: 'puzzles', run: seedPuzzles },
  { name: 'pack', run: seedOfflinePack },
];
