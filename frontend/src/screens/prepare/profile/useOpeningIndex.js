import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { loadOpeningIndex } from '../../../services/openingIndex.js';
import { selectIsSignedIn } from '../../../store/sessionSlice.js';

/** Returns the index that names games' openings, or null while it is built and for a guest. */
export function useOpeningIndex() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const [openingIndex, setOpeningIndex] = useState(null);
  useEffect(() => {
    if (isSignedIn) loadOpeningIndex().then(setOpeningIndex, console.warn);
  }, [isSignedIn]);
  return openingIndex;
}
