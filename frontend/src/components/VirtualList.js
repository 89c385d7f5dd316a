import { FlashList } from '@shopify/flash-list';

// With anchoring, a new sort order or a row inserted at the top would scroll the list.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A FlashList with the app's keyboard and scroll anchoring defaults. */
export default function VirtualList(listProps) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
