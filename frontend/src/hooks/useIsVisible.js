import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/deviceSlice.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsVisible() {
  const isForeground = useSelector(selectIsForeground);
  return useIsScreenFocused() && isForeground;
}
