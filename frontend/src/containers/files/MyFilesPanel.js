// "In my files": the user's own moves, notes and games for a position. Its props are ExplorerPanel's.
import { useNavigation } from '@react-navigation/native';
import { playSan } from '@rookscout/core/chess/rules.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Notation from '../../components/board/Notation.js';
import DirectionView from '../../components/DirectionView.js';
import ListRow from '../../components/ListRow.js';
import NagSymbol from '../../components/moveTree/NagSymbol.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import Typography from '../../components/Typography.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { usePanelScroll } from '../../hooks/usePanelScroll.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import QueryError from '../QueryError.js';
import PositionHitRow from './PositionHitRow.js';
import ServerSearchNotice from './ServerSearchNotice.js';
import { useOpenPositionHit } from './useOpenPositionHit.js';
import { useServerSearch } from './useServerSearch.js';

const SETTLE_DELAY_MS = 200;
const MAX_LISTED_COUNT = 8;

function MoveRow({ move, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      testID="my-files-move"
      onPress={onPress}
      style={({ pressed }) => [styles.moveRow, pressed && styles.pressed]}
    >
      <View style={styles.moveCell}>
        <DirectionView style={styles.move}>
          <Notation variant="row" text={move.san} />
          {move.nags.map((nag) => (
            <NagSymbol key={nag} nag={nag} variant="row" color="text" />
          ))}
        </DirectionView>
      </View>
      <Typography variant="detail" color="comment" numberOfLines={2} style={styles.comments}>
        {move.comments.join(' · ')}
      </Typography>
      <Typography variant="detail" color="muted">
        {t('common.gameCount', { count: move.gameCount })}
      </Typography>
    </Pressable>
  );
}

function GroupHeading({ title }) {
  const styles = useStyles(createStyles);
  return (
    <Typography role="heading" variant="label" color="secondary" style={styles.heading}>
      {title}
    </Typography>
  );
}

function PositionSummary({ summary, serverSearch, variant, orientation, onPlayMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fen, moves, notes, hits } = summary;
  const isPartial = summary.isPartial || serverSearch.hasMore;
  const openHit = useOpenPositionHit({ hits, fen, orientation });
  if (hits.length === 0) {
    return (
      serverSearch.hasNoGames && (
        <StatusMessage
          isCompact
          icon="folder-search-outline"
          title={t('positionSearch.emptyTitle')}
          message={t('myFiles.emptyMessage')}
        />
      )
    );
  }
  return (
    <>
      {isPartial && <GroupHeading title={t('myFiles.partial', { total: hits.length })} />}
      {moves.map(({ san, ...statistics }) => {
        // A Chess960 game may castle where the same position in standard chess cannot.
        const move = playSan(fen, san, variant);
        return (
          move && (
            <MoveRow key={san} move={{ san, ...statistics }} onPress={() => onPlayMove(move)} />
          )
        );
      })}
      {notes.length > 0 && <GroupHeading title={t('myFiles.notes')} />}
      {notes.slice(0, MAX_LISTED_COUNT).map(({ comment, fileName, gameId, path }, index) => (
        <ListRow
          key={index}
          icon="comment-text-outline"
          label={fileName}
          detail={comment}
          onPress={() => openHit(gameId, path)}
        />
      ))}
      <GroupHeading title={t('myFiles.games')} />
      {hits.slice(0, MAX_LISTED_COUNT).map((hit) => (
        <PositionHitRow key={hit.gameId} hit={hit} onPress={() => openHit(hit.gameId)} />
      ))}
      {hits.length > MAX_LISTED_COUNT && (
        <ListRow
          label={t('analysis.recent.showAll')}
          hasChevron
          onPress={() => navigation.push('PositionSearch', { fen, orientation })}
        />
      )}
    </>
  );
}

export default function MyFilesPanel({
  fen,
  variant,
  orientation,
  onPlayMove,
  ScrollComponent = ScrollView,
}) {
  const settledFen = useDebouncedValue(fen, SETTLE_DELAY_MS);
  const {
    data: summary,
    error,
    reload,
  } = useLibraryQuery(
    useCallback(
      async (library) => ({ ...(await library.summarizePosition(settledFen)), fen: settledFen }),
      [settledFen],
    ),
  );
  const serverSearch = useServerSearch(settledFen);
  const scrollProps = usePanelScroll('files', fen);
  const isCurrent = summary?.fen === fen;
  return (
    <ScrollComponent {...scrollProps} testID="my-files-panel">
      {error && <QueryError error={error} isCompact onRetry={reload} />}
      {!error && !isCurrent && <SkeletonRows isBlock rowCount={3} rowHeight={32} />}
      {isCurrent && <ServerSearchNotice search={serverSearch} />}
      {isCurrent && (
        <PositionSummary
          summary={summary}
          serverSearch={serverSearch}
          variant={variant}
          orientation={orientation}
          onPlayMove={onPlayMove}
        />
      )}
    </ScrollComponent>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    moveRow: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
      borderBottomWidth: 1,
      borderBottomColor: colors.recess,
    },
    pressed: { backgroundColor: colors.fill },
    moveCell: { minWidth: 56, alignItems: 'flex-start' },
    move: { flexDirection: 'row', alignItems: 'center' },
    comments: { flex: 1 },
    heading: {
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.tight,
      backgroundColor: colors.recess,
    },
  });
