import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notation from '../../components/board/Notation.js';
import GameRow from '../../components/GameRow.js';
import PageList from '../../components/PageList.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import Typography from '../../components/Typography.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import QueryError from '../../containers/QueryError.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useSearchMasterGamesInfiniteQuery } from '../../store/explorerApi.js';
import { SPACING } from '../../theme/metrics.js';
import { joinDetails } from '../../utils/joinDetails.js';
import PositionSummary from './PositionSummary.js';

/** Says what was searched for, with the names that the typed text was taken to mean. */
function SearchSummary({ criteria, matches, orientation, hasPosition }) {
  const { t } = useTranslation();
  const { fen, color, event, fromYear = '', toYear = '' } = criteria;
  const player =
    matches.player && color ? `${matches.player} (${t(`colors.${color}`)})` : matches.player;
  const players = [player, matches.opponent].filter(Boolean).join(' – ');
  const years =
    fromYear === toYear
      ? fromYear
      : t('gameSearch.years', { range: `${fromYear || '…'}–${toYear || '…'}` });
  const details = joinDetails(matches.opening, event, years);
  const showsPosition = hasPosition && Boolean(fen);
  if (!showsPosition && !players && !details) return null;
  return (
    <View style={styles.summary}>
      {showsPosition && <PositionSummary fen={fen} orientation={orientation} />}
      {Boolean(players) && <Typography variant="heading">{players}</Typography>}
      {Boolean(details) && <Typography color="secondary">{details}</Typography>}
    </View>
  );
}

function ListStatus({ query, criteria, matches, gameCount }) {
  const { t } = useTranslation();
  if (query.error && !query.isFetching) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <QueryError isCompact={gameCount > 0} error={query.error} onRetry={retry} />;
  }
  if (query.isFetching || query.hasNextPage) {
    return <SkeletonRows rowCount={gameCount > 0 ? 2 : 8} />;
  }
  if (gameCount > 0) {
    return (
      <Typography variant="detail" color="muted" align="center" style={styles.summary}>
        {t('common.gameCount', { count: gameCount })}
      </Typography>
    );
  }
  const unmatchedField = Object.keys(matches).find((field) => matches[field] === null);
  const message = unmatchedField
    ? t('gameSearch.noMatch', { text: criteria[unmatchedField] })
    : t('gameSearch.noGamesHint');
  return (
    <StatusMessage
      icon="database-search-outline"
      title={t('gameSearch.noGames')}
      message={message}
    />
  );
}

/** The endless list of the master games that meet `criteria`, newest first. */
export default function MasterGameList({ criteria, orientation, hasPosition = true }) {
  const openAnalysis = useOpenAnalysis();
  const query = useSearchMasterGamesInfiniteQuery(criteria);
  const { fetchNextPage } = query;
  const pages = query.currentData?.pages ?? [];
  const games = pages.flatMap((page) => page.games);
  const matches = pages[0]?.matches ?? {};
  const canFetchMore = query.hasNextPage && !query.isFetching && !query.error;

  // An empty page does not lengthen the list, so its end is not reached again.
  const isLastPageEmpty = pages.at(-1)?.games.length === 0;
  useEffect(() => {
    if (canFetchMore && isLastPageEmpty) fetchNextPage();
  }, [canFetchMore, isLastPageEmpty, fetchNextPage]);

  function openGame(index) {
    const sequence = { source: 'masters', ids: games.map(({ id }) => id), index };
    openAnalysis({ sequence, positionFen: criteria.fen, orientation });
  }

  const renderGame = ({ item: { white, black, result, year, event, eco, san }, index }) => (
    <GameRow
      white={white}
      black={black}
      result={result}
      year={year}
      detail={joinDetails(eco, event)}
      trailing={san && <Notation color="secondary" text={san} />}
      onPress={() => openGame(index)}
    />
  );

  return (
    <>
      <OfflineBanner usesPack query={query} cachedAt={pages[0]?.cachedAt} />
      <PageList
        key={JSON.stringify(criteria)}
        data={games}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderGame}
        onEndReached={() => canFetchMore && fetchNextPage()}
        ListHeaderComponent={
          <SearchSummary
            criteria={criteria}
            matches={matches}
            orientation={orientation}
            hasPosition={hasPosition}
          />
        }
        ListFooterComponent={
          <ListStatus
            query={query}
            criteria={criteria}
            matches={matches}
            gameCount={games.length}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.tight, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
});
