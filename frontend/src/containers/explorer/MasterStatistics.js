import { playUci } from '@rookscout/core/chess/rules.js';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Deferred from '../../components/Deferred.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import Typography from '../../components/Typography.js';
import { useExplorerQuery } from '../../hooks/useExplorerQuery.js';
import { usePanelScroll } from '../../hooks/usePanelScroll.js';
import { countRemaining, useQuota } from '../../hooks/useQuota.js';
import { clearExplorerFilter, selectHasExplorerFilter } from '../../store/explorerFilterSlice.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { hasQueryFailed } from '../../utils/hasQueryFailed.js';
import { joinDetails } from '../../utils/joinDetails.js';
import OfflineBanner from '../OfflineBanner.js';
import QueryError from '../QueryError.js';
import ExplorerFilters from './ExplorerFilters.js';
import ExplorerGames from './ExplorerGames.js';
import MoveTable, { MoveTableHeader } from './MoveTable.js';

function NoGamesMessage({ engineAction }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasFilter = useSelector(selectHasExplorerFilter);
  const clearAction = {
    label: t('explorer.clearFilters'),
    onPress: () => dispatch(clearExplorerFilter()),
  };
  return (
    <StatusMessage
      isCompact
      icon="database-search-outline"
      title={hasFilter ? t('explorer.noFilteredGames') : t('explorer.noGames')}
      action={hasFilter ? clearAction : engineAction}
    />
  );
}

function DatabaseFooter({ position: { databaseGames, hasSampleGames, packVersion } }) {
  const { t } = useTranslation();
  const quota = useQuota().data?.quota;
  const parts = [
    t('explorer.databaseSize', { games: t('common.gameCount', { count: databaseGames }) }),
    hasSampleGames && t('explorer.sample'),
    packVersion && t('offline.usingPack'),
    !packVersion &&
      quota &&
      t('explorer.queriesLeft', { remaining: countRemaining(quota, 'dbQuery') }),
  ];
  return (
    <Typography variant="detail" color="muted" align="center" style={styles.footer}>
      {joinDetails(...parts)}
    </Typography>
  );
}

/** The filters, move table and games for one position of standard chess. */
export default function MasterStatistics({
  fen,
  orientation,
  onPlayMove,
  engineAction,
  ScrollComponent,
  bottomInset,
  hasGameList = true,
}) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const [chosenFen, setChosenFen] = useState(null);
  const query = useExplorerQuery(fen, { isChosen: fen === chosenFen });
  const { data, currentData, error, refetch } = query;
  const hasFailed = hasQueryFailed(query);
  // The previous position stays in view, dimmed and disabled, so that the table does not flicker.
  const position = hasFailed ? undefined : data;
  const isStale = Boolean(position) && !currentData;

  const scrollProps = usePanelScroll('explorer', fen);

  const playMove = useLatestCallback((tableMove) => {
    if (!currentData?.moves.includes(tableMove)) return;
    const move = playUci(fen, tableMove.uci);
    startTransition(() => setChosenFen(move.fen));
    onPlayMove(move);
  });

  function renderContent() {
    if (hasFailed) return <QueryError isCompact error={error} onRetry={refetch} />;
    if (!position) return <SkeletonRows isBlock rowHeight={32} />;
    return (
      <View aria-busy={isStale} style={isStale && styles.stale}>
        {position.games === 0 ? (
          <NoGamesMessage engineAction={engineAction} />
        ) : (
          <>
            <MoveTable position={position} disabled={isStale} onSelectMove={playMove} />
            {hasGameList && (
              <Deferred>
                <ExplorerGames
                  fen={fen}
                  position={position}
                  orientation={orientation}
                  disabled={isStale}
                />
              </Deferred>
            )}
          </>
        )}
        <DatabaseFooter position={position} />
      </View>
    );
  }

  return (
    <View style={styles.panel}>
      <OfflineBanner usesPack query={query} />
      <ExplorerFilters />
      <ScrollComponent {...scrollProps} contentContainerStyle={{ paddingBottom: bottomInset }}>
        {position?.games > 0 && <MoveTableHeader />}
        <DeferredUpdate>{renderContent()}</DeferredUpdate>
      </ScrollComponent>
      {isStale && (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  stale: { opacity: 0.35 },
  spinner: { position: 'absolute', top: 120, alignSelf: 'center' },
  footer: { padding: SPACING.gutter },
});
