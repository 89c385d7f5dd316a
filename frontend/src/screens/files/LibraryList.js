import { FlashList } from '@shopify/flash-list';
import SkeletonRows from '../../components/SkeletonRows.js';
import QueryError from '../../containers/QueryError.js';
import { useContentInsets } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';

// Otherwise a change of sort order scrolls the list after its first row.
const NO_SCROLL_ANCHORING = { disabled: true };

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
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={{ paddingBottom: bottom + bottomClearance }}
      {...listProps}
    />
  );
}
