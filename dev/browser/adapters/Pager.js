/** Stands in for react-native-pager-view: the props and ref methods that the app uses. */
import { Children, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DRAG_START_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 60;
const SETTLE_DURATION = '220ms';

export default function Pager({
  ref,
  children,
  style,
  initialPage = 0,
  scrollEnabled = true,
  layoutDirection = 'ltr',
  onPageSelected,
  testID,
}) {
  const [{ position, isAnimated }, setSelection] = useState({ position: initialPage });
  const [dragDistance, setDragDistance] = useState(0);
  const dragRef = useRef(null);
  const isScrollAllowedRef = useRef(true);
  const pages = Children.toArray(children);
  const directionSign = layoutDirection === 'rtl' ? -1 : 1;

  function selectPage(nextPosition, isNextAnimated) {
    if (nextPosition < 0 || nextPosition >= pages.length || nextPosition === position) return;
    setSelection({ position: nextPosition, isAnimated: isNextAnimated });
    onPageSelected?.({ nativeEvent: { position: nextPosition } });
  }

  useImperativeHandle(ref, () => ({
    setPage: (nextPosition) => selectPage(nextPosition, true),
    setPageWithoutAnimation: (nextPosition) => selectPage(nextPosition, false),
    setScrollEnabled(isEnabled) {
      isScrollAllowedRef.current = isEnabled;
    },
  }));

  function cancelDrag() {
    dragRef.current = null;
    setDragDistance(0);
  }

  function handlePointerDown({ clientX, clientY }) {
    dragRef.current = { startX: clientX, startY: clientY, isActive: false };
  }

  function handlePointerMove({ buttons, clientX, clientY, currentTarget, pointerId }) {
    const drag = dragRef.current;
    if (!drag) return;
    if (!buttons || !scrollEnabled || !isScrollAllowedRef.current) return cancelDrag();
    if (!drag.isActive) {
      if (Math.abs(clientY - drag.startY) > DRAG_START_DISTANCE) return cancelDrag();
      if (Math.abs(clientX - drag.startX) < DRAG_START_DISTANCE) return;
      drag.isActive = true;
      currentTarget.setPointerCapture(pointerId);
    }
    setDragDistance(clientX - drag.startX);
  }

  function handlePointerUp({ clientX }) {
    const distance = dragRef.current?.isActive ? clientX - dragRef.current.startX : 0;
    cancelDrag();
    if (Math.abs(distance) < PAGE_CHANGE_DISTANCE) return;
    selectPage(position - Math.sign(distance) * directionSign, true);
  }

  function getPageStyle(index) {
    const offsetPercent = (index - position) * directionSign * 100;
    return {
      transform: `translateX(calc(${offsetPercent}% + ${dragDistance}px))`,
      transitionDuration: isAnimated && dragDistance === 0 ? SETTLE_DURATION : '0ms',
    };
  }

  return (
    <View
      testID={testID}
      style={[styles.viewport, style]}
      dataSet={{ pager: true }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={cancelDrag}
    >
      {/* Otherwise the browser takes a horizontal touch inside a scroll view for itself. */}
      <style>{':where([data-pager], [data-pager] *) { touch-action: pan-y; }'}</style>
      {pages.map((page, index) => (
        <View
          key={page.key}
          aria-hidden={index !== position}
          style={[StyleSheet.absoluteFill, styles.page, getPageStyle(index)]}
        >
          {page}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'clip', userSelect: 'none' },
  // A grid cell stretches its child in both directions, as the native pager does.
  page: {
    display: 'grid',
    gridTemplateColumns: '100%',
    gridTemplateRows: '100%',
    transitionProperty: 'transform',
  },
});
