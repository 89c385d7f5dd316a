import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import { getFontStyle } from '../../theme/typography.js';
import { getCellSquare, SQUARES_PER_SIDE } from './boardGeometry.js';

/** The ranks along the left edge and the files along the bottom one. */
export default memo(function BoardCoordinates({ squareSize, orientation }) {
  const styles = useStyles(createStyles);
  const labels = Array.from({ length: SQUARES_PER_SIDE }, (_, index) => {
    const [file, rank] = getCellSquare({ column: index, row: index }, orientation);
    return [
      { text: rank, position: { left: 0, top: index * squareSize } },
      { text: file, position: { right: (SQUARES_PER_SIDE - 1 - index) * squareSize, bottom: 0 } },
    ];
  }).flat();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {labels.map(({ text, position }, index) => (
        <Text key={index} allowFontScaling={false} style={[styles.label, position]}>
          {text}
        </Text>
      ))}
    </View>
  );
});

const createStyles = (colors, locale) =>
  StyleSheet.create({
    layer: { pointerEvents: 'none' },
    label: {
      ...getFontStyle(locale, 600),
      position: 'absolute',
      marginHorizontal: 2,
      fontSize: 10,
      lineHeight: 13,
      color: BOARD_COLORS.coordinate,
      userSelect: 'none',
    },
  });
