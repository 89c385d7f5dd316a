import { playUciLine } from '@rookscout/core/chess/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { formatMoves } from '../../utils/formatMoves.js';
import Badge from '../Badge.js';
import Notation from '../board/Notation.js';
import ScoreBadge from './ScoreBadge.js';

export const ENGINE_LINE_HEIGHT = 28;

// More than the widest panel shows. Replaying a whole line at each update would be wasted.
const MAX_SHOWN_PLY_COUNT = 14;

/** One line from `fen`. A tap plays its first move, and a long press plays all that it shows. */
export default function EngineLine({ line, fen, variant, isThreat = false, onPlayMoves }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const uciText = line.pv.slice(0, MAX_SHOWN_PLY_COUNT).join(' ');
  const moves = useMemo(
    () => playUciLine(fen, uciText.split(' '), variant),
    [fen, uciText, variant],
  );
  return (
    <Pressable
      testID={isThreat ? 'engine-threat' : 'engine-line'}
      role="button"
      accessibilityHint={t('engine.lineHint')}
      onPress={() => onPlayMoves(moves.slice(0, 1))}
      onLongPress={() => onPlayMoves(moves)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ScoreBadge score={line} />
      {isThreat && <Badge tone="danger" label={t('engine.threat')} />}
      <Notation
        text={formatMoves(moves)}
        color={isThreat ? 'danger' : 'text'}
        numberOfLines={1}
        style={styles.moves}
      />
    </Pressable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: ENGINE_LINE_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.gap,
    },
    pressed: { backgroundColor: colors.fill },
    moves: { flex: 1, fontSize: 13 },
  });
