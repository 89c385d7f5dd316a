import { crossRepertoire } from '@rookscout/core/masters/preparation/crossing.js';
import { listLikelyLines } from '@rookscout/core/masters/preparation/likelyLines.js';
import { findRecentChanges } from '@rookscout/core/masters/preparation/recentChanges.js';
import { findWeakSpots } from '@rookscout/core/masters/preparation/weakSpots.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotationFormatter } from '../../../components/board/useNotationFormatter.js';
import { useRepertoire } from '../../../hooks/useRepertoires.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { getOpponentTree } from '../getOpponentTree.js';
import { describeFindings } from './describeFindings.js';

/**
 * Analyses the opponent's games for one colour. Returns their `gameCount`, the user's `repertoire`,
 * the `descriptions` for the screen, and `describeInSan()`, which formats them for a PGN comment.
 */
export function useFindings(opponent, userColor, filter) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatNotation = useNotationFormatter();
  const repertoire = useRepertoire(userColor);
  const opponentTree = getOpponentTree(opponent, userColor, filter);
  const { tree } = opponentTree;

  const findings = useMemo(() => {
    const crossing = repertoire && crossRepertoire(opponentTree, repertoire);
    return {
      likelyLines: listLikelyLines(opponentTree, crossing?.listRepertoireMoves),
      weakSpots: findWeakSpots(tree),
      changes: findRecentChanges(tree),
      crossing,
    };
  }, [opponentTree, tree, repertoire]);
  const descriptions = useMemo(
    () => describeFindings(findings, { t, formatPercent, formatNotation }),
    [findings, t, formatPercent, formatNotation],
  );
  return {
    gameCount: tree.root.games.length,
    repertoire,
    descriptions,
    describeInSan: () =>
      describeFindings(findings, { t, formatPercent, formatNotation: (san) => san }),
  };
}
