// The rows of the review's list: marked moves, and where the game left the user's repertoire.
import { getBetterLine } from '@rookscout/core/engine/review/reviewSummary.js';
import { formatScore } from '@rookscout/core/engine/score.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import DirectionView from '../../components/DirectionView.js';
import ScoreBadge from '../../components/engine/ScoreBadge.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import Typography from '../../components/Typography.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { formatMoves } from '../../utils/formatMoves.js';
import { getSeveritySymbol, SEVERITY_COLORS } from './severityStyles.js';

function Disc({ color, children }) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors[color] }]}>
      {children}
    </View>
  );
}

function ScoreChange({ before, after }) {
  return (
    <DirectionView style={styles.scores}>
      <Typography isLtr variant="detail" color="secondary">
        {formatScore(before)}
      </Typography>
      <Icon name="arrow-right-thin" size={14} color="muted" />
      <ScoreBadge score={after} />
    </DirectionView>
  );
}

/** While selected, it shows the whole better line instead of its first move. */
export const MistakeRow = memo(function MistakeRow({ mistake, variant, isSelected, onSelectPly }) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const { ply, node, severity } = mistake;
  const betterLine = getBetterLine(mistake, variant);
  const betterText = formatMoves(isSelected ? betterLine : betterLine.slice(0, 1));
  return (
    <ListRow
      testID="review-mistake"
      leading={
        <Disc color={SEVERITY_COLORS[severity]}>
          <Typography isLtr variant="detail" weight={700} color="page" allowFontScaling={false}>
            {getSeveritySymbol(severity)}
          </Typography>
        </Disc>
      }
      label={
        <>
          {formatNotation(formatMoves([node]))}
          {'  '}
          <Typography variant="detail" weight={600} color={SEVERITY_COLORS[severity]}>
            {t(`review.severities.${severity}`)}
          </Typography>
        </>
      }
      detail={t('review.bestWas', { move: formatNotation(betterText) })}
      trailing={<ScoreChange before={mistake.before} after={mistake.after} />}
      isSelected={isSelected}
      isExpanded={isSelected}
      onPress={() => onSelectPly(ply)}
    />
  );
});

export function RepertoireExitRow({ exit, isSelected, onSelectPly }) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const expectedText = formatNotation(exit.expectedMoves.map((move) => move.san).join(', '));
  return (
    <ListRow
      leading={
        <Disc color="accentTint">
          <Icon name="book-open-page-variant-outline" size={16} color="accent" />
        </Disc>
      }
      label={t(`review.leftRepertoire.${exit.color}`, {
        move: formatNotation(formatMoves([exit.node])),
      })}
      detail={
        exit.expectedMoves.length > 0
          ? t('review.repertoireHas', { moves: expectedText })
          : t('review.repertoireEnds')
      }
      isSelected={isSelected}
      onPress={() => onSelectPly(exit.ply)}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  scores: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
});
