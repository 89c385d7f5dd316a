import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import { RADII } from '../../theme/metrics.js';
import { useScreenReader } from '../ScreenReaderContext.js';
import Touchable from '../Touchable.js';
import { getSquareCell } from './boardGeometry.js';
import Piece from './Piece.js';

const PROMOTION_TYPES = ['q', 'n', 'r', 'b'];

/** A column of pieces that starts on the promotion square, so that tapping it again queens. */
export default function PromotionPicker({ square, squareSize, orientation, onSelect, onCancel }) {
  const { t } = useTranslation();
  const { focus } = useScreenReader();
  const queenRef = useRef(null);
  const { column, row } = getSquareCell(square, orientation);
  const colorLetter = square[1] === '8' ? 'w' : 'b';
  const edgeStyle = row === 0 ? styles.fromTop : styles.fromBottom;
  return (
    <View
      // Only iOS confines the screen reader to this view, so focus is moved here too.
      accessibilityViewIsModal
      onLayout={() => focus(queenRef.current)}
      onAccessibilityEscape={onCancel}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('board.cancelPromotion')}
        onPress={onCancel}
        style={styles.scrim}
      />
      <View style={[styles.choices, edgeStyle, { left: column * squareSize }]}>
        {PROMOTION_TYPES.map((type) => (
          <Touchable
            key={type}
            ref={type === 'q' ? queenRef : undefined}
            testID={`promotion-${type}`}
            aria-label={t(`board.pieces.${colorLetter + type}`)}
            onPress={() => onSelect(type)}
          >
            <Piece piece={colorLetter + type} size={squareSize} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: BOARD_COLORS.scrim },
  choices: {
    position: 'absolute',
    borderRadius: RADII.badge,
    backgroundColor: BOARD_COLORS.promotionChoice,
  },
  fromTop: { top: 0 },
  fromBottom: { bottom: 0, flexDirection: 'column-reverse' },
});
