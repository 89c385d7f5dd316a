import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MiniBoard from '../../components/board/MiniBoard.js';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import ListRow from '../../components/ListRow.js';
import { useFormatters } from '../../i18n/formatters.js';
import { formatGameTitle } from '../../utils/formatGameTitle.js';

/** A stored analysis, which reopens where the user left it. Other props go to ListRow. */
export default function RecentAnalysisRow({ summary, boardSize, ...rowProps }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const formatNotation = useNotationFormatter();
  const { id, headers, fen, lastMove, moveText, orientation, isDraft, updatedAt } = summary;
  const positionText = moveText
    ? t('analysis.afterMove', { move: formatNotation(moveText) })
    : t('analysis.startPosition');
  const statusParts = [isDraft && t('analysis.recent.draft'), formatRelativeTime(updatedAt)];
  return (
    <ListRow
      testID="recent-analysis"
      leading={
        <MiniBoard fen={fen} lastMove={lastMove} orientation={orientation} size={boardSize} />
      }
      label={formatGameTitle(headers) || t('analysis.title')}
      detail={`${positionText}\n${statusParts.filter(Boolean).join(' · ')}`}
      onPress={() => navigate('Analysis', { analysisId: id })}
      {...rowProps}
    />
  );
}
