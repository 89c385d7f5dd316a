import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';

/** Returns the index that names games' openings, or null while it is built. */
export function useOpeningIndex() {
  const { opponents } = useServices();
  const [openingIndex, setOpeningIndex] = useState(null);
  useEffect(() => {
    opponents.loadOpeningIndex().then(setOpeningIndex, console.warn);
  }, [opponents]);
  return openingIndex;
}
