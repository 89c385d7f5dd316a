import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notation from '../../../components/board/Notation.js';
import Icon from '../../../components/Icon.js';
import Typography from '../../../components/Typography.js';
import { MoveTableHeading, MoveTableRow } from '../../../containers/explorer/MoveTable.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import ScoreBar from '../ScoreBar.js';

function TableHeader({ hasRepertoire }) {
  const { t } = useTranslation();
  const columns = [
    {
      label: t('explorer.columns.move'),
      align: 'start',
      style: hasRepertoire ? styles.markedMoveColumn : styles.moveColumn,
    },
    { label: t('explorer.columns.games'), align: 'end', style: styles.numberColumn },
    { label: t('opponentTree.columns.score'), align: 'center', style: styles.fill },
    { label: t('opponentTree.columns.last'), align: 'end', style: styles.numberColumn },
    { label: t('opponentTree.tabs.masters'), align: 'end', style: styles.mastersColumn },
  ];
  return <MoveTableHeading columns={columns} />;
}

function MoveRow({ move, isOpponentTurn, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { san, results, lastYear, masterShare, isInRepertoire } = move;
  const hasRepertoire = isInRepertoire !== null;
  const isUnanswered = hasRepertoire && !isInRepertoire && isOpponentTurn;
  const label = joinDetails(
    san,
    t('common.gameCount', { count: results.gameCount }),
    t('dossier.evidence.score', { score: formatPercent(results.score) }),
    lastYear && t('dossier.evidence.lastPlayed', { year: lastYear }),
    masterShare !== null && t('opponentTree.masterShare', { share: formatPercent(masterShare) }),
    isInRepertoire && t('opponentTree.inRepertoire'),
    isUnanswered && t('opponentTree.unanswered'),
  );
  return (
    <MoveTableRow testID="opponent-move" aria-label={label} onPress={onPress}>
      <View style={[styles.move, hasRepertoire ? styles.markedMoveColumn : styles.moveColumn]}>
        <Notation variant="row" text={san} />
        {isInRepertoire && <Icon name="check-circle" size={16} color="accent" />}
        {isUnanswered && <Icon name="alert-outline" size={16} color="warning" />}
      </View>
      <Typography variant="detail" weight={600} align="end" style={styles.numberColumn}>
        {formatNumber(results.gameCount)}
      </Typography>
      <View style={styles.score}>
        <Typography variant="detail" weight={600} align="center">
          {formatPercent(results.score)}
        </Typography>
        <ScoreBar results={results} />
      </View>
      <Typography variant="detail" color="secondary" align="end" style={styles.numberColumn}>
        {lastYear ?? '–'}
      </Typography>
      <Typography variant="detail" color="secondary" align="end" style={styles.mastersColumn}>
        {masterShare === null ? '–' : formatPercent(masterShare)}
      </Typography>
    </MoveTableRow>
  );
}

/** The moves played in the opponent's games, with the share of master games that chose each. */
export default function OpponentMoveTable({ moves, isOpponentTurn, onSelectMove }) {
  if (moves.length === 0) return null;
  return (
    <>
      <TableHeader hasRepertoire={moves[0].isInRepertoire !== null} />
      {moves.map((move) => (
        <MoveRow
          key={move.uci}
          move={move}
          isOpponentTurn={isOpponentTurn}
          onPress={() => onSelectMove(move)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  move: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  moveColumn: { minWidth: 56 },
  markedMoveColumn: { minWidth: 70 },
  numberColumn: { minWidth: 40 },
  mastersColumn: { minWidth: 48 },
  score: { flex: 1, gap: 2, paddingHorizontal: SPACING.tight },
});
