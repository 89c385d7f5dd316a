import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge.js';
import Typography from '../../../components/Typography.js';
import { useFormatters } from '../../../i18n/formatters.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics.js';
import ScoreBar from '../ScoreBar.js';

const MIN_VARIATION_GAMES = 5;
const MAX_VARIATIONS = 2;
const CODE_COLUMN_WIDTH = 44;

function OpeningButton({ style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

function FamilyRow({ family: { eco, name, results, isWeakSpot }, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  return (
    <OpeningButton testID="opening-row" style={styles.familyRow} onPress={() => onSelect(name)}>
      <View style={styles.codeColumn}>
        <Badge label={eco} tone="neutral" />
      </View>
      <View style={styles.familyContent}>
        <View style={styles.line}>
          <Typography weight={600} numberOfLines={2} style={styles.fill}>
            {name}
          </Typography>
          <Typography weight={700}>{formatPercent(results.score)}</Typography>
        </View>
        <View style={styles.line}>
          <Typography variant="detail" color="muted" style={styles.gameCount}>
            {t('common.gameCount', { count: results.gameCount })}
          </Typography>
          <View style={styles.fill}>
            <ScoreBar results={results} />
          </View>
          {isWeakSpot && <Badge tone="danger" label={t('profile.weakSpot')} />}
        </View>
      </View>
    </OpeningButton>
  );
}

function VariationRow({ variation: { name, results, isWeakSpot }, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  return (
    <OpeningButton style={styles.variationRow} onPress={() => onSelect(name)}>
      <View style={styles.fill}>
        <Typography color="secondary" numberOfLines={1}>
          {name.split(': ').at(-1)}
        </Typography>
        <Typography variant="detail" color="muted">
          {t('common.gameCount', { count: results.gameCount })}
        </Typography>
      </View>
      {isWeakSpot && <Badge tone="danger" label={t('profile.weakSpot')} />}
      <Typography weight={600} color="secondary">
        {formatPercent(results.score)}
      </Typography>
    </OpeningButton>
  );
}

/** An opening family above its most played and its weak variations. `onSelect` takes a name. */
export default function OpeningRows({ family, onSelect }) {
  const styles = useStyles(createStyles);
  const variations = family.variations.filter(
    ({ results, isWeakSpot }, index) =>
      isWeakSpot || (index < MAX_VARIATIONS && results.gameCount >= MIN_VARIATION_GAMES),
  );
  return (
    <View style={styles.group}>
      <FamilyRow family={family} onSelect={onSelect} />
      {variations.map((variation) => (
        <VariationRow key={variation.name} variation={variation} onSelect={onSelect} />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    group: { borderBottomWidth: 1, borderBottomColor: colors.recess },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingStart: SPACING.gutter,
      paddingEnd: SPACING.gutter,
    },
    pressed: { backgroundColor: colors.fill },
    familyRow: { minHeight: 64, paddingVertical: SPACING.small },
    variationRow: {
      minHeight: MIN_TOUCH_SIZE,
      paddingStart: SPACING.gutter + CODE_COLUMN_WIDTH + SPACING.small,
      paddingBottom: SPACING.small,
    },
    codeColumn: { minWidth: CODE_COLUMN_WIDTH, alignItems: 'flex-start' },
    familyContent: { flex: 1, gap: SPACING.tight },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
    gameCount: { minWidth: 72 },
  });
