import { describeMoveDistance, groupMoves } from '@rookscout/core/tablebase/verdicts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Notation from '../../components/board/Notation.js';
import { useFormatters } from '../../i18n/formatters.js';
import { MoveTableHeading, MoveTableRow } from '../explorer/MoveTable.js';

const BADGE_TONES = { win: 'accent', draw: 'neutral', unknown: 'neutral', loss: 'danger' };

function MoveGroup({ category, moves, disabled, onSelectMove }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = t(`tablebase.groups.${category}`);
  const columns = [
    { label: title, numberOfLines: 2, style: styles.title },
    { label: formatNumber(moves.length) },
  ];

  function describeResult(move) {
    if (move.san.endsWith('#')) return t('analysis.statuses.checkmate');
    if (category === 'draw') return t('tablebase.draw');
    const distance = describeMoveDistance(move);
    return distance && t(`tablebase.distances.${distance.kind}`, distance);
  }

  function renderMove(move) {
    const result = describeResult(move);
    return (
      <MoveTableRow
        key={move.uci}
        testID="tablebase-move"
        aria-label={[move.san, title, result].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={() => onSelectMove(move)}
      >
        <View style={styles.move}>
          <Notation variant="row" text={move.san} />
        </View>
        {result && (
          <Badge
            label={result}
            tone={BADGE_TONES[category] ?? 'warning'}
            numberOfLines={2}
            style={styles.badge}
          />
        )}
      </MoveTableRow>
    );
  }

  return (
    <>
      <MoveTableHeading columns={columns} />
      {moves.map(renderMove)}
    </>
  );
}

/** Every legal move, best first, grouped by its result for the side that plays it. */
export default function TablebaseMoves({ moves, ...groupProps }) {
  return groupMoves(moves).map((group) => {
    const category = group.category ?? 'unknown';
    return <MoveGroup key={category} {...groupProps} category={category} moves={group.moves} />;
  });
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  move: { flexGrow: 1, alignItems: 'flex-start' },
  badge: { flexShrink: 1 },
});
