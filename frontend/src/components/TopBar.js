import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { useWindowLayout } from '../theme/layout.js';
import { SPACING } from '../theme/metrics.js';
import { TextScaleProvider } from '../theme/TextScaleContext.js';
import IconButton from './IconButton.js';
import Typography from './Typography.js';

function getTitleVariant({ hasSubtitle, isCompact }) {
  if (hasSubtitle) return 'row';
  return isCompact ? 'heading' : 'title';
}

/** A screen's header. Its children are the trailing actions. */
export default function TopBar({ title, subtitle, leading, onBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isLandscape, isTablet } = useWindowLayout();
  const hasSubtitle = Boolean(subtitle);
  const hasBackButton = Boolean(onBack);
  const isCompact = hasBackButton || (isLandscape && !isTablet);
  return (
    <TextScaleProvider isDense>
      <View style={[styles.bar, !hasBackButton && styles.rootBar]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            isDirectional
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        {leading}
        <View style={styles.titles}>
          <Typography
            role="heading"
            variant={getTitleVariant({ hasSubtitle, isCompact })}
            numberOfLines={hasSubtitle ? 1 : 2}
          >
            {title}
          </Typography>
          {hasSubtitle && (
            <Typography variant="detail" color="muted" numberOfLines={1}>
              {subtitle}
            </Typography>
          )}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </TextScaleProvider>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.tight,
      paddingStart: SPACING.tight,
      paddingEnd: SPACING.tight,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    rootBar: { gap: SPACING.small, paddingStart: SPACING.gutter },
    titles: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'center' },
  });
