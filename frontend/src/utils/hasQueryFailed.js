/** True if an RTK Query result has an error, no data to show and no retry in progress. */
export function hasQueryFailed({ currentData, error, isFetching }) {
  return Boolean(error) && !isFetching && currentData === undefined;
}
