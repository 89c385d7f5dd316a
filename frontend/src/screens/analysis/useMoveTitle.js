import { formatMoveNumber } from '@rookscout/core/chess/game.js';
import { useTranslation } from 'react-i18next';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';

/** Returns "12... Nf6" in the user's notation, or "Start position" for the root. */
export function useMoveTitle(node) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  if (node.parentId === null) return t('analysis.startPosition');
  return formatNotation(`${formatMoveNumber(node)} ${node.san}`);
}
