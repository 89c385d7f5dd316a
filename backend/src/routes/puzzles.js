import {
  PuzzleAttemptsSchema,
  PuzzleBatchQuerySchema,
  PuzzleBatchReplySchema,
  PuzzleProgressReplySchema,
} from '@rookscout/core/contracts/puzzles.js';
import { saveAttempts } from '../lib/puzzles/attempts.js';
import { selectPuzzles } from '../lib/puzzles/selectPuzzles.js';

export function createPuzzleRoutes({ db, clock }) {
  return [
    {
      method: 'get',
      path: '/puzzles',
      summary: "A batch of unattempted puzzles near the user's rating",
      access: 'user',
      query: PuzzleBatchQuerySchema,
      reply: PuzzleBatchReplySchema,
      handler: ({ query, user }) => selectPuzzles(db, { userId: user.id, theme: query.theme }),
    },
    {
      method: 'post',
      path: '/puzzles/attempts',
      summary: 'Store attempts; only the first at each puzzle counts',
      access: 'user',
      body: PuzzleAttemptsSchema,
      reply: PuzzleProgressReplySchema,
      handler: async ({ body, user }) => ({
        progress: await saveAttempts({ db, clock }, user.id, body.attempts),
      }),
    },
  ];
}
