import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge.js';
import GameRow from '../../components/GameRow.js';
import ListRow from '../../components/ListRow.js';
import { formatResult } from '../../utils/formatResult.js';
import { joinDetails } from '../../utils/joinDetails.js';

const YEAR_PATTERN = /^\d{4}/;
const UNKNOWN_TAG_VALUE = '?';

/** A game of the user's files, from its summary. One without players is named by its event. */
export default function LibraryGameRow({ summary, detail, ...rowProps }) {
  const { t } = useTranslation();
  const { white, black, whiteElo, blackElo, event, date, result, eco, opening, plyCount } = summary;
  const openingText = [eco, opening].filter((text) => text && text !== UNKNOWN_TAG_VALUE).join(' ');
  const badge = summary.isFlagged && <Badge tone="danger" label={t('files.flagged')} />;

  if (!white && !black) {
    const moveCountText = t('files.moveCount', { count: Math.ceil(plyCount / 2) });
    const resultText = result !== '*' && t('analysis.result', { result: formatResult(result) });
    return (
      <ListRow
        testID="game-row"
        label={event || openingText || t('analysis.title')}
        detail={detail ?? joinDetails(event && openingText, moveCountText, resultText)}
        trailing={badge}
        {...rowProps}
      />
    );
  }
  return (
    <GameRow
      white={{ name: white || t('colors.white'), rating: whiteElo }}
      black={{ name: black || t('colors.black'), rating: blackElo }}
      result={result}
      year={YEAR_PATTERN.exec(date)?.[0]}
      detail={detail ?? joinDetails(event, openingText)}
      trailing={badge}
      {...rowProps}
    />
  );
}
