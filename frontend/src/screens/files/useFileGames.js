import { useCallback, useMemo, useState } from 'react';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';

const FIRST_PAGE_SIZE = 100;
const ORDERS_BY_SORT = {
  file: { sort: 'file' },
  newest: { sort: 'date', isDescending: true },
  oldest: { sort: 'date' },
  white: { sort: 'white' },
  black: { sort: 'black' },
  event: { sort: 'event' },
  updated: { sort: 'updated', isDescending: true },
};

export const GAME_SORTS = Object.keys(ORDERS_BY_SORT);

/** The summaries of a file's games, as far as the user has scrolled. */
export function useFileGames({ fileId, sort, filterText }) {
  const library = useLibrary();
  const criteria = useMemo(
    () => ({ fileId, filterText, ...ORDERS_BY_SORT[sort] }),
    [fileId, filterText, sort],
  );
  const [extent, setExtent] = useState(null);
  const limit = extent?.criteria === criteria ? extent.limit : FIRST_PAGE_SIZE;
  const query = useLibraryQuery(
    useCallback(
      async (currentLibrary) => ({
        summaries: await currentLibrary.listGames({ ...criteria, limit }),
        criteriaKey: JSON.stringify(criteria),
      }),
      [criteria, limit],
    ),
  );

  const { summaries = [], criteriaKey } = query.data ?? {};

  // One query keeps all loaded rows current, and doubling its limit keeps the total work linear.
  function loadMore() {
    if (summaries.length === limit) setExtent({ criteria, limit: 2 * limit });
  }

  return {
    query,
    summaries,
    criteriaKey,
    loadMore,
    listAllIds: () => library.listGameIds(criteria),
  };
}
