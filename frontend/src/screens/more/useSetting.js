import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../store/settingsSlice.js';

/** Returns `[value, setValue]` of one setting. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  return [value, (nextValue) => dispatch(updateSettings({ [name]: nextValue }))];
}
