import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../store/sessionSlice.js';
import { useLibraryQuery } from './useLibraryQuery.js';
import { useServices } from './useServices.js';

/** The offer to move the guest's files into the account. There is none if `guestGameCount` is 0. */
export function useGuestAdoption() {
  const { libraries } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { data: guestGameCount = 0 } = useLibraryQuery(
    useCallback(() => (isSignedIn ? libraries.countAdoptableGames() : 0), [isSignedIn, libraries]),
  );
  return { guestGameCount, adopt: libraries.adoptGuestLibrary, decline: libraries.declineAdoption };
}
