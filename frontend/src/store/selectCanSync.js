import { selectIsForeground, selectIsOnline } from './deviceSlice.js';
import { selectIsSignedIn } from './sessionSlice.js';

export function selectCanSync(state) {
  return selectIsSignedIn(state) && selectIsOnline(state) && selectIsForeground(state);
}
