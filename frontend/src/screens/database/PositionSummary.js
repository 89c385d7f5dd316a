import { getTurn } from '@rookscout/core/chess/fen.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MiniBoard from '../../components/board/MiniBoard.js';
import Typography from '../../components/Typography.js';
import { useOpeningBook } from '../../hooks/useOpeningBook.js';
import { SPACING } from '../../theme/metrics.js';

const BOARD_SIZE = 96;

/** The position that a search is limited to. */
export default function PositionSummary({ fen, orientation }) {
  const { t } = useTranslation();
  const opening = useOpeningBook()?.findOpening(fen);
  return (
    <View style={styles.row}>
      <MiniBoard fen={fen} size={BOARD_SIZE} orientation={orientation} />
      <View style={styles.text}>
        <Typography variant="row">{opening?.name ?? t('gameSearch.thisPosition')}</Typography>
        <Typography variant="detail" color="secondary">
          {t(`editor.toMove.${getTurn(fen)}`)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  text: { flex: 1 },
});
