import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPanelScrolled } from '../../hooks/usePanelScroll.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII } from '../../theme/metrics.js';

// At 100% the sheet's position is 0, which the library ignores when it mounts without animation.
const EXPANDED_HEIGHT = '99%';

// The library's own handle and background announce themselves in English, as adjustable controls.
function SheetHandle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

function SheetBackground({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

/** A sheet that rests under the board, drags to full height, and closes when dragged down. */
export default function ReferenceSheet({ fen, restingHeight, onClose, children }) {
  // The sheet's content scrolls only at full height.
  const [startsExpanded] = useState(useIsPanelScrolled(fen));
  const snapPoints = useMemo(() => [restingHeight, EXPANDED_HEIGHT], [restingHeight]);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      index={startsExpanded ? 1 : 0}
      animateOnMount={!startsExpanded}
      enableDynamicSizing={false}
      enablePanDownToClose
      // Leaves horizontal drags to the filter chips and the pager.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-12, 12]}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onClose={onClose}
    >
      {children}
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginTop: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.border,
    },
    background: {
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.card,
      boxShadow: `0 -1px 8px ${colors.shadow}`,
      pointerEvents: 'none',
    },
  });
