// Window classes, and the edges of a screen that system bars and the tab bar cover.
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TWO_COLUMN_WIDTH } from './metrics.js';
import { useTextScale } from './TextScaleContext.js';

const MIN_TABLET_SIDE = 600;

export const TAB_BAR = { height: 62, margin: 8, railWidth: 72 };

/** True inside the tab navigator, where the tab bar is visible. */
export const HasTabBarContext = createContext(false);

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLandscape = width > height;
  return { width, height, isTablet, isLandscape, isWide: isTablet || isLandscape };
}

/** Returns the padding that keeps content visible, and the width left between the side insets. */
export function useContentInsets() {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(HasTabBarContext);
  const { width, isWide } = useWindowLayout();
  // The larger side is used for both, so that mirroring cannot put content under a notch.
  const side = Math.max(insets.left, insets.right);
  const railWidth = hasTabBar && isWide ? TAB_BAR.railWidth : 0;
  const dockHeight = hasTabBar && !isWide ? TAB_BAR.height + TAB_BAR.margin : 0;
  return {
    top: insets.top,
    bottom: insets.bottom + dockHeight,
    start: side + railWidth,
    end: side,
    contentWidth: width - 2 * side - railWidth,
  };
}

/** Whether the content is wide enough for columns that need `minWidth` at the normal text size. */
export function useHasRoomForColumns(minWidth = MIN_TWO_COLUMN_WIDTH) {
  return useContentInsets().contentWidth >= minWidth * useTextScale().fontScale;
}
