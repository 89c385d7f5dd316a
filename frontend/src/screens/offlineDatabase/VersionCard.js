import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import { useAnnouncement } from '../../components/ScreenReaderContext.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';

function Figure({ value, label }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.figure}>
      <Typography variant="figure">{value}</Typography>
      <Typography variant="detail" color="secondary">
        {label}
      </Typography>
    </View>
  );
}

/** One version of the pack under a state's `title`. Its children are that state's controls. */
export default function VersionCard({ icon, tone, title, pack, children }) {
  const { t } = useTranslation();
  const { formatNumber, formatBytes } = useFormatters();
  const styles = useStyles(createStyles);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          <Typography variant="detail" color="secondary">
            {t('offlineDatabase.version', { version: pack.version })}
          </Typography>
        </View>
      </View>
      <View style={styles.figures}>
        <Figure value={formatNumber(pack.gameCount)} label={t('offlineDatabase.games')} />
        <Figure value={formatBytes(pack.sizeBytes)} label={t('offlineDatabase.size')} />
      </View>
      {children}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: SPACING.gutter },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    titles: { flex: 1 },
    // Eight digits need more than half of a small phone's width, so the two share it by content.
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.gap,
      padding: SPACING.gap,
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
    figure: { flexGrow: 1 },
  });
