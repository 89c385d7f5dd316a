import { formatMoveNumber } from '@rookscout/core/chess/game.js';
import { findNagDefinition } from '@rookscout/core/chess/nags.js';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII } from '../../theme/metrics.js';
import { useScreenReader } from '../ScreenReaderContext.js';
import Typography from '../Typography.js';
import { MOVE_HEIGHT, MOVE_NUMBER_FONT_SIZE, MOVE_PADDING } from './moveTreeMetrics.js';
import { findMoveJudgement } from './nagStyles.js';
import NagSymbol from './NagSymbol.js';

const THIN_SPACE = '\u2009';

function getColorRole({ node, isCurrent, isMainLine }) {
  if (isCurrent) return 'onAccent';
  return findMoveJudgement(node.nags)?.colorRole ?? (isMainLine ? 'text' : 'secondary');
}

/** One move, as one text view. `t` and `formatNotation` come from its row, to keep it cheap. */
export default memo(function MoveToken({
  ref,
  node,
  hasNumber,
  isMainLine,
  isCurrent,
  t,
  formatNotation,
  onSelect,
  onLongPress,
}) {
  const styles = useStyles(createStyles);
  const { spellSan } = useScreenReader();
  const moveNumber = formatMoveNumber(node);
  const color = getColorRole({ node, isCurrent, isMainLine });
  const variant = isMainLine ? 'row' : 'body';
  const nagNames = node.nags
    .map(findNagDefinition)
    .filter(Boolean)
    .map(({ name }) => t(`nags.${name}`));
  return (
    <Pressable
      ref={ref}
      role="button"
      testID={isCurrent ? 'current-move' : 'move'}
      aria-label={[`${moveNumber} ${spellSan(node.san)}`, ...nagNames].join(', ')}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSelect(node.id)}
      onLongPress={() => onLongPress(node.id)}
      style={({ pressed }) => [
        styles.token,
        pressed && styles.pressed,
        isCurrent && styles.current,
      ]}
    >
      <Typography isLtr variant={variant} color={color}>
        {hasNumber && (
          <Typography isLtr color={isCurrent ? 'onAccent' : 'muted'} style={styles.number}>
            {moveNumber + THIN_SPACE}
          </Typography>
        )}
        {formatNotation(node.san)}
      </Typography>
      {node.nags.map((nag) => (
        <NagSymbol key={nag} nag={nag} variant={variant} color={color} />
      ))}
    </Pressable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    token: {
      minHeight: MOVE_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: MOVE_PADDING,
      borderRadius: RADII.badge,
    },
    pressed: { backgroundColor: colors.recess },
    current: { backgroundColor: colors.accent },
    number: { fontSize: MOVE_NUMBER_FONT_SIZE },
  });
