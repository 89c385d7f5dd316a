import { describePositionDistance, findStrongerColor } from '@rookscout/core/tablebase/verdicts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorDisc from '../../components/ColorDisc.js';
import { useAnnouncement } from '../../components/ScreenReaderContext.js';
import Typography from '../../components/Typography.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';

const VERDICTS_BY_CATEGORY = {
  win: 'wins',
  loss: 'wins',
  'maybe-win': 'mayWin',
  'maybe-loss': 'mayWin',
  'cursed-win': 'cursed',
  'blessed-loss': 'cursed',
  draw: 'draw',
};
const TINTS = { wins: 'accentTint', mayWin: 'warningTint', cursed: 'warningTint', draw: 'fill' };

function describeVerdict(t, fen, answer) {
  const verdict = VERDICTS_BY_CATEGORY[answer.category];
  const color = findStrongerColor(fen, answer.category);
  const distance = describePositionDistance(answer);
  if (answer.moves.length === 0) {
    return { title: color ? t('analysis.statuses.checkmate') : t('analysis.statuses.stalemate') };
  }
  if (verdict === 'draw') return { title: t('tablebase.draw') };
  if (verdict === 'cursed') {
    return { title: t('analysis.statuses.fifty_moves'), detail: t(`tablebase.cursed.${color}`) };
  }
  if (distance?.kind === 'mate') return { title: t(`tablebase.mates.${color}`, distance) };
  const title = t(`tablebase.wins.${color}`);
  if (verdict === 'mayWin') return { title, detail: t('tablebase.unlessFiftyMoves') };
  return { title, detail: distance && t('tablebase.zeroingDetail', distance) };
}

/** The result of `fen` on a tinted band. `children` follow it. */
export default function TablebaseVerdict({ fen, answer, children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { title, detail } = describeVerdict(t, fen, answer);
  const backgroundColor = colors[TINTS[VERDICTS_BY_CATEGORY[answer.category]]];
  const color = findStrongerColor(fen, answer.category);
  useAnnouncement(title);
  return (
    <View style={[styles.band, { backgroundColor }]}>
      <ColorDisc color={color ?? 'draw'} />
      <View testID="tablebase-verdict" role="status" style={styles.texts}>
        <Typography variant="row" weight={700}>
          {title}
        </Typography>
        {Boolean(detail) && (
          <Typography variant="detail" color="secondary">
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.small,
  },
  texts: { flex: 1, paddingVertical: SPACING.tight },
});
