import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/deviceSlice.js';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsVisible() {
  const isForeground = useSelector(selectIsForeground);
  return useIsFocused() && isForeground;
}
