import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import UnderlineTabs from '../../components/UnderlineTabs.js';
import FeedBanner from '../../containers/broadcasts/FeedBanner.js';
import { useClockTiming, useLiveBoards } from '../../hooks/useLiveBroadcast.js';
import { useStandingsState } from '../../store/broadcastsApi.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../../theme/layout.js';
import { TextScaleProvider } from '../../theme/TextScaleContext.js';
import BoardGrid from './BoardGrid.js';
import RoundChips from './RoundChips.js';
import { findCurrentRound } from './rounds.js';
import StandingsPanel from './StandingsPanel.js';

const MIN_WIDTH_FOR_SIDE_COLUMN = 1000;
const SIDE_COLUMN_WIDTH = 360;

/** The rounds of an event that has at least one: their boards, and the standings. */
export default function EventContent({ broadcast, connection, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { width, isWide } = useWindowLayout();
  const { contentWidth } = useContentInsets();
  const [tab, setTab] = useState('boards');
  const [roundId, setRoundId] = useState(() => findCurrentRound(broadcast).id);
  const round = broadcast.rounds.find(({ id }) => id === roundId) ?? findCurrentRound(broadcast);
  const boardsQuery = useLiveBoards(broadcast.id, round.id);
  const timing = useClockTiming(round, connection);
  const hasSideColumn = width >= MIN_WIDTH_FOR_SIDE_COLUMN;
  const showsStandings = hasSideColumn || tab === 'standings';
  // The saved standings can be older than the saved boards, which follow the socket.
  const standingsCachedAt = useStandingsState(broadcast.id, { skip: !showsStandings }).currentData
    ?.cachedAt;

  const showRound = useLatestCallback((selectedId) => {
    setRoundId(selectedId);
    setTab('boards');
  });
  const openGame = useLatestCallback((gameId) => {
    navigation.navigate('LiveGame', { broadcastId: broadcast.id, roundId: round.id, gameId });
  });
  const openPlayer = useLatestCallback((player) => {
    navigation.navigate('BroadcastPlayer', { broadcastId: broadcast.id, playerId: player.id });
  });

  return (
    <TextScaleProvider isDense>
      <View style={isWide && styles.controlRow}>
        <View style={isWide && styles.chips}>
          <RoundChips rounds={broadcast.rounds} selectedId={round.id} onSelect={showRound} />
        </View>
        {!hasSideColumn && (
          <UnderlineTabs
            tabs={[
              { value: 'boards', label: t('broadcasts.boards') },
              { value: 'standings', label: t('broadcasts.standings') },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
      </View>
      <FeedBanner
        round={round}
        connection={connection}
        cachedAt={standingsCachedAt ?? boardsQuery.currentData?.cachedAt}
      />
      <View style={styles.columns}>
        <DeferredUpdate>
          {(hasSideColumn || tab === 'boards') && (
            <View style={styles.mainColumn}>
              <BoardGrid
                query={boardsQuery}
                round={round}
                width={contentWidth - (hasSideColumn ? SIDE_COLUMN_WIDTH : 0)}
                searchText={searchText}
                timing={timing}
                onOpenGame={openGame}
                onOpenPlayer={openPlayer}
              />
            </View>
          )}
          {showsStandings && (
            <View style={hasSideColumn ? styles.sideColumn : styles.mainColumn}>
              <StandingsPanel
                broadcastId={broadcast.id}
                width={hasSideColumn ? SIDE_COLUMN_WIDTH : contentWidth}
                searchText={searchText}
                onOpenPlayer={openPlayer}
              />
            </View>
          )}
        </DeferredUpdate>
      </View>
    </TextScaleProvider>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    controlRow: { flexDirection: 'row' },
    chips: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
    columns: { flex: 1, flexDirection: 'row' },
    mainColumn: { flex: 1 },
    sideColumn: { width: SIDE_COLUMN_WIDTH, borderStartWidth: 1, borderColor: colors.border },
  });
