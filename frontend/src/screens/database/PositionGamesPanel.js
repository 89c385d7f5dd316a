import { isTablebasePosition } from '@rookscout/core/contracts/tablebase.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import ExplorerGames from '../../containers/explorer/ExplorerGames.js';
import { useExplorerQuery } from '../../hooks/useExplorerQuery.js';
import { useOpenPositionGames } from '../../hooks/useOpenPositionGames.js';

/** Shares the move table's query, which also explains any failure. */
function ExploredGames({ fen, orientation }) {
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

/** The tablebase panel spends no database query, so an ending's games are loaded on request. */
function EndingGames({ fen, orientation }) {
  const { t } = useTranslation();
  const openGames = useOpenPositionGames(fen, orientation);
  return (
    <StatusMessage
      isCompact
      icon="database-search-outline"
      title={t('tablebase.gamesPrompt')}
      action={{ label: t('tablebase.masterGames'), onPress: openGames }}
    />
  );
}

/** A tablet's second panel. */
export default function PositionGamesPanel(props) {
  return isTablebasePosition(props.fen) ? <EndingGames {...props} /> : <ExploredGames {...props} />;
}
