import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import ExplorerGames from '../../containers/explorer/ExplorerGames.js';
import { useExplorerQuery } from '../../hooks/useExplorerQuery.js';

/** A tablet's second panel. It shares the move table's query, which also explains any failure. */
export default function PositionGamesPanel({ fen, orientation }) {
  const { t } = useTranslation();
  const { data, currentData, error } = useExplorerQuery(fen);
  if ((error && !currentData) || data?.games === 0) {
    return <StatusMessage isCompact icon="database-outline" title={t('database.noGamesToShow')} />;
  }
  if (!data) return <SkeletonRows />;
  return (
    <ScrollView>
      <ExplorerGames fen={fen} position={data} orientation={orientation} disabled={!currentData} />
    </ScrollView>
  );
}
