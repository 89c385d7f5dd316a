import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MiniBoard from '../../components/board/MiniBoard.js';
import Touchable from '../../components/Touchable.js';
import Typography from '../../components/Typography.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { BOARD_THEMES } from '../../theme/boardThemes.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { useSetting } from './useSetting.js';

const PREVIEW_FEN = 'r1bqkbnr/pppp1ppp/2n5/1B2p3/4P3/5N2/PPPP1PPP/RNBQK2R b KQkq - 3 3';
const PREVIEW_SIZE = 176;

export default function BoardThemePicker() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [boardTheme, setBoardTheme] = useSetting('boardTheme');
  return (
    <View style={styles.picker}>
      <MiniBoard fen={PREVIEW_FEN} lastMove="f1b5" size={PREVIEW_SIZE} />
      <View role="radiogroup" aria-label={t('settings.boardTheme')} style={styles.choices}>
        {Object.entries(BOARD_THEMES).map(([name, { light, dark }]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === boardTheme}
            onPress={() => setBoardTheme(name)}
            style={[styles.choice, name === boardTheme && styles.selectedChoice]}
          >
            <View style={[styles.swatch, { backgroundColor: light, borderColor: dark }]}>
              <View style={[styles.swatchHalf, { backgroundColor: dark }]} />
            </View>
            <Typography weight={600}>{t(`settings.boardThemes.${name}`)}</Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picker: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      padding: SPACING.gap,
    },
    choices: { flexGrow: 1 },
    choice: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.small,
      borderRadius: RADII.button,
      borderWidth: 1,
      borderColor: colors.card,
    },
    selectedChoice: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    swatch: { width: 22, height: 22, overflow: 'hidden', borderRadius: RADII.pill, borderWidth: 1 },
    swatchHalf: { flex: 1, width: '50%' },
  });
