import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import ListCell from './ListCell.js';
import { useCommittedValue } from './useCommittedValue.js';
import { useTransitionValue } from './useTransitionValue.js';

// With anchoring, a new sort order or a row inserted at the top would scroll the list.
const NO_SCROLL_ANCHORING = { disabled: true };
// FlashList's default on phones. Its default in a browser mounts a second screenful of rows.
const DRAW_DISTANCE = 250;

const canSkipRender = (previousProps, nextProps) =>
  nextProps.isCovered || shallowEqual(previousProps, nextProps);

const List = memo(function List({ isCovered, ...listProps }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
    />
  );
}, canSkipRender);

/**
 * A FlashList with the app's keyboard and scroll anchoring defaults. Each render measures all its
 * rows, so it ignores new props while its screen is covered.
 */
export default function VirtualList(listProps) {
  const isCovered = !useTransitionValue(useIsFocused());
  const committedProps = useCommittedValue(listProps);
  return <List {...committedProps} isCovered={isCovered} />;
}
