import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Icon from './Icon.js';
import Typography from './Typography.js';

/**
 * A 56-high row: an `icon` or a `leading` element, a label over a detail, then a `value` and
 * a `trailing` element. `action` is a control of its own, outside the pressable area.
 * `isExpanded` shows a long label and detail in full.
 * With large text, the value goes under the label; very large text takes the icon's room too.
 */
export default function ListRow({
  icon,
  leading,
  label,
  detail,
  value,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  isSelected = false,
  isExpanded = false,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const { hasLargeText, hasVeryLargeText } = useTextScale();
  const hasLineLimit = !isExpanded && !hasLargeText;
  const hasValue = value !== undefined;
  const content = (
    <>
      {leading}
      {icon && !hasVeryLargeText && (
        <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />
      )}
      <View style={styles.texts}>
        <Typography
          variant="row"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={hasLineLimit ? 2 : undefined}
        >
          {label}
        </Typography>
        {Boolean(detail) && (
          <Typography variant="detail" color="muted" numberOfLines={hasLineLimit ? 3 : undefined}>
            {detail}
          </Typography>
        )}
        {hasValue && hasLargeText && <Typography color="muted">{value}</Typography>}
      </View>
      {hasValue && !hasLargeText && (
        <Typography color="muted" align="end" numberOfLines={2} style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" isDirectional />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {pressableProps.onPress ? (
        <Pressable
          role="button"
          accessibilityState={{ selected: isSelected }}
          {...pressableProps}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    selected: { backgroundColor: colors.accentTint },
    content: {
      flex: 1,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.gap,
    },
    pressed: { backgroundColor: colors.fill },
    texts: { flex: 1 },
    value: { maxWidth: '40%' },
    action: { paddingEnd: SPACING.small },
  });
