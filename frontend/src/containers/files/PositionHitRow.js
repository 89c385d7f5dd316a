import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails.js';
import LibraryGameRow from './LibraryGameRow.js';

/** A game that reaches a position: its file, and where in the game that is. */
export default function PositionHitRow({ hit, onPress }) {
  const { t } = useTranslation();
  const detailParts = [
    hit.fileName,
    hit.moveNumber === null
      ? t('analysis.startPosition')
      : t('positionSearch.atMove', { number: hit.moveNumber }),
    !hit.isMainLine && t('positionSearch.inVariation'),
  ];
  return <LibraryGameRow summary={hit} detail={joinDetails(...detailParts)} onPress={onPress} />;
}
