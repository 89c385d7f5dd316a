import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/deviceSlice.js';
import { useNextFrameValue } from './useNextFrameValue.js';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsVisible() {
  const isForeground = useSelector(selectIsForeground);
  // A frame late, so that a screen's cleanup runs after the navigation has started.
  return useNextFrameValue(useIsFocused()) && isForeground;
}
