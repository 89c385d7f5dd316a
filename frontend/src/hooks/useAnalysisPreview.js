import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotationFormatter } from '../components/board/useNotationFormatter.js';
import { useFormatters } from '../i18n/formatters.js';
import { formatGameTitle } from '../utils/formatGameTitle.js';
import { joinDetails } from '../utils/joinDetails.js';

/** Returns a function from a stored analysis's summary to `{ boardProps, label, detail, onPress }`. */
export function useAnalysisPreview() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const formatNotation = useNotationFormatter();
  return ({ id, headers, fen, lastMove, moveText, orientation, isDraft, updatedAt }) => {
    const positionText = moveText
      ? t('analysis.afterMove', { move: formatNotation(moveText) })
      : t('analysis.startPosition');
    const statusText = joinDetails(
      isDraft && t('analysis.recent.draft'),
      formatRelativeTime(updatedAt),
    );
    return {
      boardProps: { fen, lastMove, orientation },
      label: formatGameTitle(headers) || t('analysis.title'),
      detail: `${positionText}\n${statusText}`,
      onPress: () => navigate('Analysis', { analysisId: id }),
    };
  };
}
