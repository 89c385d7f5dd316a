import { useNavigation } from '@react-navigation/native';
import { createLocalSearch } from '@rookscout/core/players/nameRanking.js';
import { isClubPlayerId } from '@rookscout/core/players/player.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import Section from '../../../components/Section.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import StatusMessage from '../../../components/StatusMessage.js';
import QueryError from '../../../containers/QueryError.js';
import { useFormatters } from '../../../i18n/formatters.js';
import {
  useGetSavedPreparationQuery,
  useSearchPlayersInfiniteQuery,
} from '../../../store/playersApi.js';
import { SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import PageList from '../../../components/PageList.js';
import PlayerRow from '../PlayerRow.js';
import { useClubPlayers } from '../useClubPlayers.js';

const MAX_LOCAL_RESULTS = 3;

function useLocalMatches(players, name, { federation, title }) {
  const findPlayers = useMemo(() => createLocalSearch(players), [players]);
  return useMemo(
    () =>
      findPlayers(name)
        .filter(
          (player) =>
            (federation ?? player.federation) === player.federation &&
            (title ?? player.title) === player.title,
        )
        .slice(0, MAX_LOCAL_RESULTS),
    [findPlayers, name, federation, title],
  );
}

const toSection = (heading, players) =>
  players.length > 0 ? [{ id: heading, heading }, ...players] : [];

function SearchStatus({ query, isTooShort, hasResults }) {
  const { t } = useTranslation();
  if (query.isUninitialized && isTooShort) {
    return <StatusMessage isCompact icon="magnify" title={t('players.search.keepTyping')} />;
  }
  if (query.isUninitialized || query.isFetching) {
    return <SkeletonRows rowCount={hasResults ? 2 : 5} />;
  }
  if (query.error) {
    return <QueryError isCompact={hasResults} error={query.error} onRetry={query.refetch} />;
  }
  return hasResults ? null : (
    <StatusMessage
      icon="account-question-outline"
      title={t('players.search.noResults')}
      message={t('players.search.noResultsHint')}
    />
  );
}

/** Saved opponents and names from the user's files match at once; the server's players follow. */
export default function SearchResults({ name, filter, isReady, isTooShort }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const query = useSearchPlayersInfiniteQuery({ name, ...filter }, { skip: !isReady });
  const savedDossiers = useGetSavedPreparationQuery().data?.dossiers;
  const savedPlayers = useMemo(
    () => (savedDossiers ?? []).map(({ player }) => player).filter(({ id }) => !isClubPlayerId(id)),
    [savedDossiers],
  );
  const savedMatches = useLocalMatches(savedPlayers, name, filter);
  const clubMatches = useLocalMatches(useClubPlayers(), name, filter);
  const foundPlayers = (query.currentData?.pages ?? [])
    .flatMap((page) => page.players)
    .filter((player) => !savedMatches.some(({ id }) => id === player.id));
  const cachedAt = query.currentData?.pages[0].cachedAt;
  const savedText = cachedAt && t('offline.savedAt', { date: formatDateTime(cachedAt) });
  const items = [
    ...toSection(t('packs.savedOffline'), savedMatches),
    ...toSection(t('players.sources.files'), clubMatches),
    ...toSection(joinDetails(t('players.search.results'), savedText), foundPlayers),
  ];

  function openPlayer(routeName, player) {
    Keyboard.dismiss();
    navigation.navigate(routeName, { playerId: player.id, name: player.name });
  }

  function renderItem({ item }) {
    if (item.heading) return <Section title={item.heading} style={styles.heading} />;
    return (
      <PlayerRow
        player={item}
        onPress={() => openPlayer('PlayerProfile', item)}
        action={
          <IconButton
            icon="target"
            color={item.gameCount > 0 ? 'accent' : 'muted'}
            label={t('players.prepareAgainst', { name: item.name })}
            onPress={() => openPlayer('Dossier', item)}
          />
        }
      />
    );
  }

  return (
    <PageList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (item.heading ? 'heading' : 'player')}
      renderItem={renderItem}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListFooterComponent={
        <SearchStatus query={query} isTooShort={isTooShort} hasResults={items.length > 0} />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tight,
  },
});
