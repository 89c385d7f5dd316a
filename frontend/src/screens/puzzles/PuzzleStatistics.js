import { PUZZLE_THEMES } from '@rookscout/core/puzzles/themes.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import FigureTile from '../../components/FigureTile.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/metrics.js';

/** The puzzle's rating and themes would give hints, so they appear only once `isFinished`. */
export default function PuzzleStatistics({ puzzle, progress, initialRating, isFinished }) {
  const { t } = useTranslation();
  const ratingChange = Math.round(progress.rating) - Math.round(initialRating);
  const themes = isFinished ? PUZZLE_THEMES.filter((theme) => puzzle.themes.includes(theme)) : [];
  const changeLabel = ratingChange !== 0 && (
    <Typography variant="detail" weight={700} color={ratingChange > 0 ? 'accent' : 'danger'} isLtr>
      {ratingChange > 0 ? `+${ratingChange}` : `−${-ratingChange}`}
    </Typography>
  );
  return (
    <>
      <View style={styles.row}>
        <FigureTile
          isCompact
          value={Math.round(progress.rating)}
          suffix={changeLabel}
          label={t('puzzles.yourRating')}
        />
        <FigureTile
          isCompact
          value={isFinished ? puzzle.rating : '?'}
          label={t('puzzles.puzzleRating')}
        />
        <FigureTile
          isCompact
          value={progress.solvedCount}
          label={t('puzzles.solvedOf', { total: progress.attemptCount })}
        />
      </View>
      <View style={[styles.row, styles.themes]}>
        {themes.map((theme) => (
          <Badge key={theme} tone="neutral" label={t(`puzzles.themes.${theme}`)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  themes: { flexWrap: 'wrap' },
});
