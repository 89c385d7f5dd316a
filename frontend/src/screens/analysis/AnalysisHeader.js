import { findChess960Number } from '@rookscout/core/chess/chess960.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TopBar from '../../components/TopBar.js';
import { formatGameTitle } from '../../utils/formatGameTitle.js';
import { formatResult } from '../../utils/formatResult.js';
import { joinDetails } from '../../utils/joinDetails.js';

function describeChess960(t, startFen) {
  const number = findChess960Number(startFen);
  return number === null ? t('tools.chess960') : t('newGame.numberedPosition', { number });
}

/** Names the players, the event and the game's index in its sequence. Children are the actions. */
export default function AnalysisHeader({ game, paging, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headers = {}, result = '*', variant } = game ?? {};
  const title = formatGameTitle(headers) || t('analysis.title');
  const subtitleParts = [
    paging?.count > 1 && t('analysis.gameIndex', { number: paging.index + 1, total: paging.count }),
    result !== '*' && t('analysis.result', { result: formatResult(result) }),
    variant === 'chess960' && describeChess960(t, game.startFen),
    headers.Event !== title && headers.Event,
  ];
  return (
    <TopBar title={title} subtitle={joinDetails(...subtitleParts)} onBack={navigation.goBack}>
      {children}
    </TopBar>
  );
}
