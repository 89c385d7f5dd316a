import { getMainLine } from '@rookscout/core/chess/game.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import MiniBoard from '../../components/board/MiniBoard.js';
import Button from '../../components/Button.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import Typography from '../../components/Typography.js';
import QueryError from '../../containers/QueryError.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { formatGameTitle } from '../../utils/formatGameTitle.js';
import { joinDetails } from '../../utils/joinDetails.js';

const PREVIEW_WIDTH = 320;
const BOARD_SIZE = PREVIEW_WIDTH - 2 * SPACING.gutter;
const UNKNOWN_DATE_PARTS_PATTERN = /\.?\?.*/;

function GameDetails({ record, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { game, eco, opening } = record;
  const { Event, Site, Date: date } = game.headers;
  const { fen = game.startFen, uci } = getMainLine(game).at(-1) ?? {};
  const eventParts = [Event, Site, date?.replace(UNKNOWN_DATE_PARTS_PATTERN, '')];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MiniBoard fen={fen} lastMove={uci} size={BOARD_SIZE} />
      <View>
        <Typography role="heading" variant="heading">
          {formatGameTitle(game.headers) || t('analysis.title')}
        </Typography>
        <Typography color="secondary">{joinDetails(...eventParts)}</Typography>
        <Typography color="muted">{[eco, opening].filter(Boolean).join(' ')}</Typography>
      </View>
      <Button label={t('analysis.paste.open')} onPress={onOpen} />
    </ScrollView>
  );
}

/** The column beside the game list on a wide tablet: the final position, and the game's details. */
export default function GamePreview({ gameId, onOpen }) {
  const styles = useStyles(createStyles);
  const {
    data: record,
    error,
    reload,
  } = useLibraryQuery(useCallback((library) => library.getGame(gameId), [gameId]));
  return (
    <View testID="game-preview" style={styles.preview}>
      {error && <QueryError error={error} onRetry={reload} />}
      {!error && !record && <SkeletonRows isBlock rowCount={1} rowHeight={BOARD_SIZE} />}
      {record && <GameDetails record={record} onOpen={onOpen} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    preview: { width: PREVIEW_WIDTH, borderStartWidth: 1, borderColor: colors.border },
    content: { gap: SPACING.gutter, padding: SPACING.gutter },
  });
