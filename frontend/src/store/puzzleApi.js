import { selectIsForeground, selectIsOnline } from './deviceSlice.js';
import { serializeError, serverApi } from './serverApi.js';
import { selectIsSignedIn } from './sessionSlice.js';
import { watchSelector } from './watchSelector.js';

export const { useGetNextPuzzleQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** The argument also holds a counter, so that each "Next" is a query of its own. */
    getNextPuzzle: build.query({
      queryFn: ({ theme }, { extra: { puzzleTrainer } }) =>
        puzzleTrainer.loadNextPuzzle(theme).then(
          (data) => ({ data }),
          (error) => ({ error: serializeError(error) }),
        ),
      keepUnusedDataFor: 0,
    }),
  }),
});

const selectCanSend = (state) =>
  selectIsSignedIn(state) && selectIsOnline(state) && selectIsForeground(state);

/** Sends attempts that were made offline, at start-up and on sign-in, reconnect and resume. */
export function startPuzzleSync(store, { puzzleTrainer }) {
  const sendIfPossible = (canSend) => canSend && puzzleTrainer.syncAttempts();
  sendIfPossible(selectCanSend(store.getState()));
  watchSelector(store, selectCanSend, sendIfPossible);
}
