import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SegmentPicker from '../../components/SegmentPicker.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import Typography from '../../components/Typography.js';
import VirtualList from '../../components/VirtualList.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import { useFollowedPlayers } from '../../hooks/useFollowedPlayers.js';
import { useRetainedState } from '../../hooks/useRetainedState.js';
import { useGetStandingsQuery } from '../../store/broadcastsApi.js';
import { useContentInsets } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import { createNameFilter } from './createNameFilter.js';
import NoMatchMessage from './NoMatchMessage.js';
import StandingsRow, { StandingsHeader, TIE_BREAK_COLUMN_WIDTH } from './StandingsRow.js';

// Rank, a readable name, games and points. Tie-breaks get what is left; a player's page has all.
const MAIN_COLUMNS_WIDTH = 260;

const getStandingKey = (standing) => standing.player?.id ?? standing.name;

function TieBreakLegend({ tieBreaks }) {
  const { t } = useTranslation();
  if (tieBreaks.length === 0) return null;
  return (
    <View style={styles.legend}>
      <Typography variant="label" color="muted">
        {t('broadcasts.tieBreakOrder')}
      </Typography>
      {tieBreaks.map((name) => (
        <Typography key={name} variant="detail" color="secondary">
          {t('broadcasts.tieBreakLegend', {
            code: t(`broadcasts.tieBreakCodes.${name}`),
            name: t(`broadcasts.tieBreaks.${name}`),
          })}
        </Typography>
      ))}
    </View>
  );
}

function StandingsTable({ standings, tieBreaks, isTeamTable, width, searchText, onOpenPlayer }) {
  const { bottom } = useContentInsets();
  const { isFollowed } = useFollowedPlayers();
  const matchesSearch = createNameFilter(searchText);
  const rows = standings.filter(({ name, player }) =>
    matchesSearch(name, player?.name, player?.team),
  );
  const columnCount = Math.max(
    1,
    Math.floor((width - MAIN_COLUMNS_WIDTH) / TIE_BREAK_COLUMN_WIDTH),
  );
  const shownTieBreaks = tieBreaks.slice(0, columnCount);
  const renderRow = ({ item, index }) => (
    <StandingsRow
      standing={item}
      tieBreaks={shownTieBreaks}
      isStriped={index % 2 === 1}
      isFollowed={!isTeamTable && isFollowed(item.player)}
      onOpenPlayer={onOpenPlayer}
    />
  );

  if (rows.length === 0) return <NoMatchMessage />;
  return (
    <>
      <StandingsHeader isTeamTable={isTeamTable} tieBreaks={shownTieBreaks} />
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getStandingKey}
        ListFooterComponent={<TieBreakLegend tieBreaks={tieBreaks} />}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </>
  );
}

function StandingsTables({ reply: { players, tieBreaks, teams, teamTieBreaks }, ...tableProps }) {
  const { t } = useTranslation();
  const [table, setTable] = useRetainedState('standingsTable', 'teams');
  const isTeamTable = teams.length > 0 && table === 'teams';
  if (players.length === 0) {
    return (
      <StatusMessage
        icon="podium"
        title={t('broadcasts.noStandingsTitle')}
        message={t('broadcasts.noStandingsMessage')}
      />
    );
  }
  return (
    <>
      {teams.length > 0 && (
        <SegmentPicker
          label={t('broadcasts.standings')}
          options={[
            { value: 'teams', label: t('broadcasts.teams') },
            { value: 'players', label: t('broadcasts.players') },
          ]}
          value={table}
          onChange={setTable}
          style={styles.picker}
        />
      )}
      <StandingsTable
        key={table}
        {...tableProps}
        isTeamTable={isTeamTable}
        standings={isTeamTable ? teams : players}
        tieBreaks={isTeamTable ? teamTieBreaks : tieBreaks}
      />
    </>
  );
}

/** Memoised, because its screen renders on every move. */
export default memo(function StandingsPanel({ broadcastId, ...tableProps }) {
  const query = useGetStandingsQuery(broadcastId);
  return (
    <QueryBoundary
      query={query}
      skeleton={<SkeletonRows rowCount={8} rowHeight={36} />}
      hasBanner={false}
    >
      {(reply) => <StandingsTables reply={reply} {...tableProps} />}
    </QueryBoundary>
  );
});

const styles = StyleSheet.create({
  picker: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.small },
  legend: { gap: SPACING.tight, padding: SPACING.gutter },
});
