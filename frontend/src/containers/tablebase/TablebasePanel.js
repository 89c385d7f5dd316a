import { getGameStatus, playUci } from '@rookscout/core/chess/rules.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import { useOpenPositionGames } from '../../hooks/useOpenPositionGames.js';
import { usePanelScroll } from '../../hooks/usePanelScroll.js';
import { useTablebaseQuery } from '../../hooks/useTablebaseQuery.js';
import { SPACING } from '../../theme/metrics.js';
import { hasQueryFailed } from '../../utils/hasQueryFailed.js';
import OfflineBanner from '../OfflineBanner.js';
import QueryError from '../QueryError.js';
import TablebaseMoves from './TablebaseMoves.js';
import TablebaseUnavailable from './TablebaseUnavailable.js';
import TablebaseVerdict from './TablebaseVerdict.js';

function TablebaseAnswer({ fen, answer, isStale, onOpenGames, onPlayMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View aria-busy={isStale} style={isStale && styles.stale}>
      <TablebaseVerdict fen={fen} answer={answer}>
        {getGameStatus(fen) === 'ongoing' && (
          <Button
            variant="text"
            label={t('tablebase.playItOut')}
            disabled={isStale}
            style={styles.playButton}
            onPress={() => navigation.push('PlayEnding', { fen, category: answer.category })}
          />
        )}
        <IconButton
          icon="database-search-outline"
          label={t('tablebase.masterGames')}
          disabled={isStale}
          onPress={onOpenGames}
        />
      </TablebaseVerdict>
      {answer.isPreparing && (
        <Notice icon="timer-sand" message={t('tablebase.preparingDetails')} style={styles.notice} />
      )}
      <TablebaseMoves
        moves={answer.moves}
        disabled={isStale}
        onSelectMove={({ uci }) => onPlayMove(playUci(fen, uci))}
      />
    </View>
  );
}

/** The verdict and all moves of an ending. Without castling rights, both variants play alike. */
export default function TablebasePanel({
  fen,
  orientation,
  onPlayMove,
  engineAction,
  ScrollComponent,
  bottomInset,
}) {
  const { t } = useTranslation();
  const openGames = useOpenPositionGames(fen, orientation);
  const query = useTablebaseQuery(fen);
  const { currentData, error, refetch } = query;
  const hasFailed = query.isUnreachable || hasQueryFailed(query);
  // The previous position stays in view, dimmed and disabled, so that the list does not flicker.
  const [shown, setShown] = useState(null);
  if (currentData && currentData !== shown?.answer) setShown({ fen, answer: currentData });
  const isUnknown = shown?.answer.category === null;

  const scrollProps = usePanelScroll('tablebase', fen);

  function renderContent() {
    if (hasFailed) return <QueryError isCompact error={error} onRetry={refetch} />;
    if (!shown) return <SkeletonRows isBlock rowHeight={32} />;
    if (isUnknown) {
      return <TablebaseUnavailable isPreparing={shown.answer.isPreparing} action={engineAction} />;
    }
    return (
      <TablebaseAnswer
        {...shown}
        isStale={!currentData}
        onOpenGames={openGames}
        onPlayMove={onPlayMove}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <OfflineBanner cachedAt={currentData?.cachedAt} />
      <ScrollComponent {...scrollProps} contentContainerStyle={{ paddingBottom: bottomInset }}>
        {renderContent()}
        {(hasFailed || isUnknown) && (
          <ListRow
            hasChevron
            icon="database-search-outline"
            label={t('tablebase.masterGames')}
            onPress={openGames}
          />
        )}
      </ScrollComponent>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  stale: { opacity: 0.35 },
  playButton: { maxWidth: '45%' },
  notice: { margin: SPACING.small },
});
