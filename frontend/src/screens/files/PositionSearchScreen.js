import { getTurn } from '@rookscout/core/chess/fen.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BoardLayout from '../../components/board/BoardLayout.js';
import MiniBoard from '../../components/board/MiniBoard.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import PositionHitRow from '../../containers/files/PositionHitRow.js';
import ServerSearchNotice from '../../containers/files/ServerSearchNotice.js';
import { useOpenPositionHit } from '../../containers/files/useOpenPositionHit.js';
import { useServerSearch } from '../../containers/files/useServerSearch.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { joinDetails } from '../../utils/joinDetails.js';
import LibraryList from './LibraryList.js';

const MAX_BOARD_HEIGHT_RATIO = 0.25;

/**
 * The first page follows the library; once the user scrolls further, the list stays as loaded. The
 * server's further pages, if the device needs them, follow the device's own.
 */
function usePositionHits(fen, serverSearch) {
  const library = useLibrary();
  const showError = useShowError();
  const query = useLibraryQuery(useCallback((current) => current.searchPosition(fen), [fen]));
  const [extendedResult, setExtendedResult] = useState(null);
  const { status } = serverSearch;
  const isExtended = extendedResult?.library === library && extendedResult.status === status;
  const { hits = [], nextCursor = null } = (isExtended ? extendedResult : query.data) ?? {};
  const hasMore = nextCursor !== null || serverSearch.hasMore;

  async function loadNextPage() {
    if (nextCursor !== null) return library.searchPosition(fen, { cursor: nextCursor });
    const listedIds = new Set(hits.map((hit) => hit.gameId));
    const gameIds = await serverSearch.fetchMoreGames(listedIds);
    return { hits: await library.searchPositionInGames(fen, gameIds), nextCursor: null };
  }

  function loadMore() {
    if (!hasMore) return;
    loadNextPage().then((page) => {
      setExtendedResult({
        library,
        status,
        hits: [...hits, ...page.hits],
        nextCursor: page.nextCursor,
      });
    }, showError);
  }

  return { query, hits, hasMore, loadMore };
}

/** The games of all files that reach `params.fen`, in any line and by any move order. */
export default function PositionSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fen, orientation } = route.params;
  const serverSearch = useServerSearch(fen);
  const { query, hits, hasMore, loadMore } = usePositionHits(fen, serverSearch);
  const openHit = useOpenPositionHit({ hits, fen, orientation });
  const countText = hasMore
    ? t('positionSearch.moreThan', { total: hits.length })
    : t('common.gameCount', { count: hits.length });
  const isCounted = hits.length > 0 || (query.data && serverSearch.hasNoGames);
  const subtitleParts = [t(`editor.toMove.${getTurn(fen)}`), isCounted && countText];

  return (
    <BoardLayout
      header={
        <TopBar
          title={t('positionSearch.title')}
          subtitle={joinDetails(...subtitleParts)}
          onBack={navigation.goBack}
        />
      }
      maxBoardHeightRatio={MAX_BOARD_HEIGHT_RATIO}
      renderBoard={(size) => <MiniBoard fen={fen} orientation={orientation} size={size} />}
    >
      <ServerSearchNotice search={serverSearch} />
      <LibraryList
        query={query}
        data={hits}
        renderItem={({ item }) => (
          <PositionHitRow hit={item} onPress={() => openHit(item.gameId)} />
        )}
        onEndReached={loadMore}
        emptyState={
          serverSearch.hasNoGames ? (
            <StatusMessage
              icon="folder-search-outline"
              title={t('positionSearch.emptyTitle')}
              message={t('positionSearch.emptyMessage')}
            />
          ) : null
        }
      />
    </BoardLayout>
  );
}
