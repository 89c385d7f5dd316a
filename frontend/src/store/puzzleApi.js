import { selectCanSync } from './selectCanSync.js';
import { callServices, serverApi } from './serverApi.js';
import { watchSelector } from './watchSelector.js';

export const { useGetNextPuzzleQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** The argument also holds a counter, so that each "Next" is a query of its own. */
    getNextPuzzle: build.query({
      queryFn: callServices(async ({ puzzleTrainer }, { theme, counter }) => {
        if (counter === 0) await puzzleTrainer.refreshStoredPuzzles();
        return puzzleTrainer.loadNextPuzzle(theme);
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Sends attempts that were made offline, at start-up and on sign-in, reconnect and resume. */
export function startPuzzleSync(store, { puzzleTrainer }) {
  const sendIfPossible = (canSend) => canSend && puzzleTrainer.syncAttempts();
  sendIfPossible(selectCanSync(store.getState()));
  watchSelector(store, selectCanSync, sendIfPossible);
}
