// The explorer's table of moves.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Notation from '../../components/board/Notation.js';
import ResultBar from '../../components/ResultBar.js';
import { useScreenReader } from '../../components/ScreenReaderContext.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';

const MIN_SHOWN_SHARE = 0.01;

const StatisticsCells = memo(function StatisticsCells({ statistics, share }) {
  const { formatNumber, formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  const { games, white, draw, black, avgRating } = statistics;
  return (
    <>
      <View style={styles.gamesColumn}>
        <Typography variant="detail" weight={600} align="end">
          {formatNumber(games)}
        </Typography>
        {share !== undefined && (
          <Typography variant="caption" weight={400} color="muted" align="end" isLtr>
            {share < MIN_SHOWN_SHARE ? `<${formatPercent(MIN_SHOWN_SHARE)}` : formatPercent(share)}
          </Typography>
        )}
      </View>
      <ResultBar white={white} draw={draw} black={black} />
      <Typography variant="detail" color="secondary" align="end" style={styles.ratingColumn}>
        {avgRating ?? '–'}
      </Typography>
    </>
  );
});

/** Each of `columns` is a `label` with Typography props. */
export function MoveTableHeading({ columns }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {columns.map(({ label, ...textProps }) => (
        <Typography
          key={label}
          variant="caption"
          color="secondary"
          numberOfLines={2}
          {...textProps}
        >
          {label}
        </Typography>
      ))}
    </View>
  );
}

export function MoveTableRow({ 'aria-label': label, ...pressableProps }) {
  const { spellSan } = useScreenReader();
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      aria-label={spellSan(label)}
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && styles.shaded]}
    />
  );
}

export const MoveTableHeader = memo(function MoveTableHeader() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const columns = [
    { label: t('explorer.columns.move'), align: 'start', style: styles.moveColumn },
    { label: t('explorer.columns.games'), align: 'end', style: styles.gamesColumn },
    { label: t('explorer.columns.results'), align: 'center', style: styles.resultColumn },
    { label: t('explorer.columns.rating'), align: 'end', style: styles.ratingColumn },
  ];
  return <MoveTableHeading columns={columns} />;
});

export default memo(function MoveTable({ position, hasTotal = true, disabled, onSelectMove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function describeRow(name, { games, white, draw, black, avgRating }) {
    return t('explorer.rowLabel', {
      name,
      games: t('common.gameCount', { count: games }),
      white,
      draw,
      black,
      rating: avgRating ?? '–',
    });
  }

  return (
    <>
      {position.moves.map((move) => (
        <MoveTableRow
          key={move.uci}
          testID="explorer-move"
          aria-label={describeRow(move.san, move)}
          disabled={disabled}
          onPress={() => onSelectMove(move)}
        >
          <View style={styles.moveColumn}>
            <Notation variant="row" text={move.san} />
          </View>
          <StatisticsCells statistics={move} share={move.games / position.games} />
        </MoveTableRow>
      ))}
      {hasTotal && (
        <View
          accessible
          role="group"
          testID="explorer-total"
          aria-label={describeRow(t('explorer.total'), position)}
          style={[styles.row, styles.shaded]}
        >
          <Typography variant="detail" weight={700} color="secondary" style={styles.moveColumn}>
            {t('explorer.total')}
          </Typography>
          <StatisticsCells statistics={position} />
        </View>
      )}
    </>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.gutter,
      borderBottomWidth: 1,
      borderBottomColor: colors.recess,
    },
    header: { minHeight: 24, backgroundColor: colors.recess },
    shaded: { backgroundColor: colors.fill },
    moveColumn: { minWidth: 56, alignItems: 'flex-start' },
    gamesColumn: { minWidth: 60 },
    resultColumn: { flex: 1 },
    ratingColumn: { minWidth: 36 },
  });
