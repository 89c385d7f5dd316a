import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like memo, but new press handlers do not render `Control` again, so callers may inline them. */
export function memoizeControl(Control) {
  const MemoizedControl = memo(Control);
  return function ControlWithStableHandlers({ onPress, onLongPress, ...controlProps }) {
    const handlePress = useLatestCallback((event) => onPress?.(event));
    const handleLongPress = useLatestCallback((event) => onLongPress?.(event));
    return (
      <MemoizedControl
        {...controlProps}
        onPress={onPress && handlePress}
        onLongPress={onLongPress && handleLongPress}
      />
    );
  };
}
