import { getTurn } from '@rookscout/core/chess/fen.js';
import { SECOND_MS } from '@rookscout/core/time.js';
import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { formatClockTime } from '../../utils/formatClockTime.js';
import Typography from '../Typography.js';
import { describeOutcome } from './boardState.js';

/** Re-renders the caller after `delayMs`, unless that is null. */
function useTick(delayMs) {
  const [, rerender] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timer = setTimeout(rerender, delayMs);
    return () => clearTimeout(timer);
  });
}

function Clock({ board, color, timing, variant }) {
  const styles = useStyles(createStyles);
  const isToMove = getTurn(board.fen) === color && !board.hasIllegalMove;
  const serverTimeMs = timing.frozenAt ?? Date.now() + timing.offsetMs;
  const thinkingMs = isToMove ? Math.max(0, serverTimeMs - Date.parse(board.movedAt)) : 0;
  const remainingMs = Math.max(0, board.clocks[color] * SECOND_MS - thinkingMs);
  const isRunning = isToMove && timing.frozenAt === null;
  useTick(isRunning && remainingMs > 0 ? remainingMs % SECOND_MS || SECOND_MS : null);

  return (
    <View
      testID={isRunning ? 'running-clock' : 'clock'}
      style={[styles.slot, isRunning && styles.running]}
    >
      <Typography
        variant={variant}
        weight={600}
        color={isRunning ? 'accent' : 'muted'}
        isLtr
        style={styles.digits}
      >
        {formatClockTime(Math.ceil(remainingMs / SECOND_MS))}
      </Typography>
    </View>
  );
}

/** One side's clock, which its result replaces. `timing` comes from useClockTiming. */
export default function ClockOrResult({ board, color, timing, variant = 'detail' }) {
  const styles = useStyles(createStyles);
  const outcome = describeOutcome(board.result, color);
  if (outcome) {
    return (
      <Typography
        testID="result"
        variant="row"
        weight={700}
        color={outcome.colorRole}
        style={styles.slot}
      >
        {outcome.symbol}
      </Typography>
    );
  }
  if (board.clocks[color] === null) return null;
  return <Clock board={board} color={color} timing={timing} variant={variant} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    slot: { paddingHorizontal: SPACING.tight, paddingVertical: 2, borderRadius: 6 },
    running: { backgroundColor: colors.accentTint },
    digits: { fontVariant: ['tabular-nums'] },
  });
