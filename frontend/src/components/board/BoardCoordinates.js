import { FILE_LETTERS } from '@rookscout/core/chess/fen.js';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import { getFontStyle } from '../../theme/typography.js';

const RANK_DIGITS = '87654321';
// On smaller squares, the pieces would cover full-size labels.
const MIN_FULL_LABEL_SQUARE_SIZE = 40;

const Labels = memo(function Labels({ characters, isSmall, style }) {
  const styles = useStyles(createStyles);
  return Array.from(characters, (character) => (
    <Text
      key={character}
      allowFontScaling={false}
      style={[styles.label, isSmall && styles.smallLabel, style]}
    >
      {character}
    </Text>
  ));
});

/** The ranks along the left edge and the files along the bottom one. */
export default memo(function BoardCoordinates({ squareSize, orientation }) {
  const styles = useStyles(createStyles);
  const isFlipped = orientation === 'black';
  const isSmall = squareSize < MIN_FULL_LABEL_SQUARE_SIZE;
  return (
    <>
      <View aria-hidden style={[styles.edge, styles.ranks, isFlipped && styles.flippedRanks]}>
        <Labels characters={RANK_DIGITS} isSmall={isSmall} />
      </View>
      <View aria-hidden style={[styles.edge, styles.files, isFlipped && styles.flippedFiles]}>
        <Labels characters={FILE_LETTERS} isSmall={isSmall} style={styles.fileLabel} />
      </View>
    </>
  );
});

const createStyles = (colors, locale) =>
  StyleSheet.create({
    edge: { position: 'absolute', bottom: 0, left: 0, pointerEvents: 'none' },
    ranks: { top: 0 },
    flippedRanks: { flexDirection: 'column-reverse' },
    files: { right: 0, flexDirection: 'row' },
    flippedFiles: { flexDirection: 'row-reverse' },
    label: {
      ...getFontStyle(locale, 600),
      flex: 1,
      paddingHorizontal: 2,
      fontSize: 10,
      lineHeight: 13,
      color: BOARD_COLORS.coordinate,
      userSelect: 'none',
    },
    smallLabel: { paddingHorizontal: 0.5, fontSize: 8, lineHeight: 10 },
    fileLabel: { textAlign: 'right' },
  });
