import { useSelector } from 'react-redux';
import { selectUserId } from '../store/sessionSlice.js';
import { useServices } from './useServices.js';

/** The library of the signed-in account, or the guest's. */
export function useLibrary() {
  const { libraries } = useServices();
  // Renders again when the account changes.
  useSelector(selectUserId);
  return libraries.getLibrary();
}
