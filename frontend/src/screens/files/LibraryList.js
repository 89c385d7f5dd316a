import SkeletonRows from '../../components/SkeletonRows.js';
import VirtualList from '../../components/VirtualList.js';
import QueryError from '../../containers/QueryError.js';
import { useContentInsets } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';

const getItemId = (item) => item.id;

/** A list of the rows of a library `query`, with its loading, failed and empty states. */
export default function LibraryList({
  query,
  emptyState,
  bottomClearance = SPACING.gutter,
  ...listProps
}) {
  const { bottom } = useContentInsets();

  function renderPlaceholder() {
    if (query.error) return <QueryError error={query.error} onRetry={query.reload} />;
    return query.isLoading || query.data === undefined ? <SkeletonRows /> : emptyState;
  }

  return (
    <VirtualList
      keyExtractor={getItemId}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={{ paddingBottom: bottom + bottomClearance }}
      {...listProps}
    />
  );
}
