import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTransitionValue } from '../../components/useTransitionValue.js';
import { useServices } from '../../hooks/useServices.js';
import { useAppearance } from '../../theme/AppearanceContext.js';

// The pager mounts a view for each page, so it holds a window of the sequence that is moved when
// the user reaches its edge.
const WINDOW_RADIUS = 25;

/**
 * Swipes through `count` pages, and renders the selected one and its neighbours by
 * `renderPage({ index, count, isSelected, goToIndex, setSwipeEnabled })`.
 */
export default function GamePager({ count, initialIndex, renderPage }) {
  const { Pager } = useServices();
  const { direction } = useAppearance();
  const pagerRef = useRef(null);
  const [swipedIndex, setSwipedIndex] = useState(initialIndex);
  // The page's diagram slides in while its board and moves render.
  const selectedIndex = useTransitionValue(swipedIndex);
  const [centerIndex, setCenterIndex] = useState(initialIndex);
  const firstIndex = Math.max(0, centerIndex - WINDOW_RADIUS);
  const lastIndex = Math.min(count - 1, centerIndex + WINDOW_RADIUS);

  function handlePageSelected({ nativeEvent }) {
    const index = firstIndex + nativeEvent.position;
    setSwipedIndex(index);
    if (Math.abs(index - centerIndex) === WINDOW_RADIUS) setCenterIndex(index);
  }

  const controls = {
    count,
    goToIndex: (index) => pagerRef.current.setPage(index - firstIndex),
    setSwipeEnabled: (isEnabled) => pagerRef.current?.setScrollEnabled(isEnabled),
  };
  const indexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );

  return (
    <Pager
      key={centerIndex}
      ref={pagerRef}
      testID="game-pager"
      initialPage={centerIndex - firstIndex}
      layoutDirection={direction}
      onPageSelected={handlePageSelected}
      style={styles.pager}
    >
      {indexes.map((index) => (
        <View key={index} collapsable={false}>
          {Math.abs(index - selectedIndex) <= 1 &&
            renderPage({ ...controls, index, isSelected: index === selectedIndex })}
        </View>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
