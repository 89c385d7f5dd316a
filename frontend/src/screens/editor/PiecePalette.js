import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import Piece from '../../components/board/Piece.js';
import DirectionView from '../../components/DirectionView.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { BOARD_THEMES } from '../../theme/boardThemes.js';
import { MAX_FORM_WIDTH, RADII, SPACING } from '../../theme/metrics.js';
import { ERASE_TOOL, MOVE_TOOL, toPieceCode } from './editorTools.js';

const ROW_HEIGHT = 48;
const PIECE_SIZE = 38;
const ROWS = [
  { letters: 'KQRBNP', tool: MOVE_TOOL, icon: 'cursor-move' },
  { letters: 'kqrbnp', tool: ERASE_TOOL, icon: 'eraser' },
];

export const PALETTE_HEIGHT = ROWS.length * ROW_HEIGHT + SPACING.small;

function ToolButton({ tool, label, isSelected, faceStyle, onSelectTool, children }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelectTool(tool)}
      style={[styles.button, isSelected && styles.selected]}
    >
      <View style={[styles.face, faceStyle]}>{children}</View>
    </Touchable>
  );
}

const IconTool = memo(function IconTool({ icon, ...buttonProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.cell}>
      <ToolButton {...buttonProps} label={t(`editor.tools.${buttonProps.tool}`)}>
        <Icon name={icon} color="secondary" />
      </ToolButton>
    </View>
  );
});

const PalettePiece = memo(function PalettePiece({
  letter,
  drag,
  onDragStart,
  onDrop,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .onStart(() => scheduleOnRN(onDragStart, letter))
        .onUpdate(({ absoluteX, absoluteY }) => {
          drag.value = { x: absoluteX, y: absoluteY };
        })
        .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
          drag.value = null;
          if (isCompleted) scheduleOnRN(onDrop, letter, { x: absoluteX, y: absoluteY });
        }),
    [letter, drag, onDragStart, onDrop],
  );
  const piece = toPieceCode(letter);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.cell}>
        <ToolButton
          {...buttonProps}
          label={t(`board.pieces.${piece}`)}
          faceStyle={styles.pieceFace}
        >
          <Piece piece={piece} size={PIECE_SIZE} />
        </ToolButton>
      </View>
    </GestureDetector>
  );
});

/** Tapping a piece makes it the tool, and dragging it places one. `dragProps`: see usePaletteDrag. */
export default memo(function PiecePalette({ tool, onSelectTool, ...dragProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getButtonProps = (option) => ({
    tool: option,
    isSelected: tool === option,
    onSelectTool,
  });
  return (
    <DirectionView role="radiogroup" aria-label={t('editor.palette')} style={styles.palette}>
      {ROWS.map((row) => (
        <View key={row.tool} style={styles.row}>
          {Array.from(row.letters, (letter) => (
            <PalettePiece key={letter} letter={letter} {...dragProps} {...getButtonProps(letter)} />
          ))}
          <IconTool icon={row.icon} {...getButtonProps(row.tool)} />
        </View>
      ))}
    </DirectionView>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    palette: {
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      alignSelf: 'center',
      paddingTop: SPACING.small,
      paddingHorizontal: 6,
    },
    row: { height: ROW_HEIGHT, flexDirection: 'row' },
    cell: { flex: 1 },
    button: { flex: 1, padding: 3, borderRadius: RADII.input },
    selected: { backgroundColor: colors.accent },
    face: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.input - 3,
      backgroundColor: colors.fill,
    },
    // Black pieces need a light background in the dark theme too.
    pieceFace: { backgroundColor: BOARD_THEMES.grey.light },
  });
