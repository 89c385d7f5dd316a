import { loadOpeningBook } from '@rookscout/core/chess/openings.js';
import { useEffect, useState } from 'react';

/** Returns the opening book, or null while it loads. */
export function useOpeningBook() {
  const [openingBook, setOpeningBook] = useState(null);
  useEffect(() => {
    loadOpeningBook().then(setOpeningBook, console.warn);
  }, []);
  return openingBook;
}
