import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import VirtualList from '../../components/VirtualList.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import { useFollowedPlayers } from '../../hooks/useFollowedPlayers.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useContentInsets, useWindowLayout } from '../../theme/layout.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import BoardCard from './BoardCard.js';
import { createNameFilter } from './createNameFilter.js';
import NoMatchMessage from './NoMatchMessage.js';
import { useRetainedScrollIndex } from './useRetainedScrollIndex.js';
import { useShortNames } from './useShortNames.js';

const MIN_CARD_WIDTHS = { phone: 150, tablet: 200 };
const MIN_COLUMN_COUNT = 2;
// Each cell adds half a gap on both sides of its card.
const SIDE_PADDING = SPACING.gutter - SPACING.gap / 2;

const getBoardKey = (board) => board.gameId;

function useGridMetrics(width) {
  const { isTablet } = useWindowLayout();
  const innerWidth = width - 2 * SIDE_PADDING;
  const minCellWidth = MIN_CARD_WIDTHS[isTablet ? 'tablet' : 'phone'] + SPACING.gap;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(innerWidth / minCellWidth));
  return { columnCount, cardWidth: Math.floor(innerWidth / columnCount) - SPACING.gap };
}

/** Filters the boards, and puts those of followed players first. Nothing else changes the order. */
function useArrangedBoards(boards, searchText, isFollowed) {
  // A move replaces its board but not the board's players, so each is examined only once.
  const examinePlayer = useMemo(() => {
    const matchesSearch = createNameFilter(searchText);
    return weakMapMemoize((player) => ({
      isMatch: matchesSearch(player.name, player.team),
      isFollowed: isFollowed(player),
    }));
  }, [searchText, isFollowed]);

  return useMemo(() => {
    const hasPlayer = (board, property) =>
      examinePlayer(board.white)[property] || examinePlayer(board.black)[property];
    const matchingBoards = boards.filter((board) => hasPlayer(board, 'isMatch'));
    return [
      ...matchingBoards.filter((board) => hasPlayer(board, 'isFollowed')),
      ...matchingBoards.filter((board) => !hasPlayer(board, 'isFollowed')),
    ];
  }, [boards, examinePlayer]);
}

function NoBoardsMessage({ round, hasBoards }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (hasBoards) return <NoMatchMessage />;
  return (
    <StatusMessage
      icon="calendar-clock-outline"
      title={t('broadcasts.noPairings')}
      message={t('broadcasts.roundStart', { date: formatDateTime(round.startsAt) })}
    />
  );
}

function BoardList({
  boards,
  round,
  searchText,
  columnCount,
  cardWidth,
  timing,
  onOpenGame,
  onOpenPlayer,
}) {
  const { bottom } = useContentInsets();
  const { isFollowed } = useFollowedPlayers();
  const arrangedBoards = useArrangedBoards(boards, searchText, isFollowed);
  const shortNames = useShortNames(boards);
  const scrollProps = useRetainedScrollIndex(`boards:${round.id}`, arrangedBoards.length);
  const renderCard = useCallback(
    ({ item }) => (
      <BoardCard
        board={item}
        width={cardWidth}
        timing={timing}
        shortNames={shortNames}
        isFollowed={isFollowed}
        onOpenGame={onOpenGame}
        onOpenPlayer={onOpenPlayer}
      />
    ),
    [cardWidth, timing, shortNames, isFollowed, onOpenGame, onOpenPlayer],
  );
  return (
    <VirtualList
      {...scrollProps}
      data={arrangedBoards}
      numColumns={columnCount}
      renderItem={renderCard}
      keyExtractor={getBoardKey}
      ListEmptyComponent={<NoBoardsMessage round={round} hasBoards={boards.length > 0} />}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottom + SPACING.gap }}
    />
  );
}

export default function BoardGrid({ query, width, ...listProps }) {
  const metrics = useGridMetrics(width);
  const skeleton = (
    <View style={styles.skeleton}>
      {Array.from({ length: metrics.columnCount }, (_, index) => (
        <SkeletonRows
          key={index}
          isBlock
          rowCount={2}
          rowHeight={metrics.cardWidth + MIN_TOUCH_SIZE}
          style={styles.skeletonColumn}
        />
      ))}
    </View>
  );
  return (
    <QueryBoundary query={query} skeleton={skeleton} hasBanner={false}>
      {({ boards }) => (
        <BoardList
          key={`${listProps.round.id}:${metrics.columnCount}`}
          boards={boards}
          {...metrics}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIDE_PADDING, paddingTop: SPACING.gap },
  skeleton: { flexDirection: 'row', paddingHorizontal: SIDE_PADDING, overflow: 'hidden' },
  skeletonColumn: { flex: 1, paddingHorizontal: SPACING.gap / 2 },
});
