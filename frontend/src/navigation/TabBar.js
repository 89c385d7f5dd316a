import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import Icon from '../components/Icon.js';
import Touchable from '../components/Touchable.js';
import Typography from '../components/Typography.js';
import { useStyles } from '../theme/AppearanceContext.js';
import { TAB_BAR, useWindowLayout } from '../theme/layout.js';
import { SPACING } from '../theme/metrics.js';
import { TABS } from './routes.js';

// Six labels share a phone's width, so they follow the system text size only a little.
const MAX_LABEL_SCALE = 1.15;

const TabButton = memo(function TabButton({ index, isActive, style, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tab = TABS[index];
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.names.${tab.id}`)}
      aria-selected={isActive}
      onPress={() => onSelect(index)}
      style={[styles.tab, style]}
    >
      <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} color={color} />
      <Typography
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(`tabs.shortNames.${tab.id}`)}
      </Typography>
      <View style={[styles.dot, isActive && styles.activeDot]} />
    </Touchable>
  );
});

/** A floating capsule on an upright phone, and a leading rail in landscape and on tablets. */
export default function TabBar({ state, navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();

  const selectTab = useLatestCallback((index) => {
    const route = state.routes[index];
    // The tab's stack listens for this event, to pop to its root when it is already active.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  });

  const sideInset = Math.max(insets.left, insets.right);
  const railInsets = {
    width: TAB_BAR.railWidth + sideInset,
    paddingStart: sideInset,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  const barStyle = isWide
    ? [styles.rail, railInsets]
    : [styles.dock, { bottom: insets.bottom + TAB_BAR.margin }];
  return (
    <View role="tablist" style={barStyle}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          index={index}
          isActive={index === state.index}
          style={isWide && styles.railTab}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      start: TAB_BAR.margin,
      end: TAB_BAR.margin,
      height: TAB_BAR.height,
      flexDirection: 'row',
      padding: SPACING.tight,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 30,
      backgroundColor: colors.card,
      // The second shadow fades out the content that scrolls beneath.
      boxShadow: `0 6px 20px ${colors.shadow}, 0 56px 24px 32px ${colors.page}`,
    },
    rail: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      start: 0,
      justifyContent: 'center',
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.tight },
    railTab: { maxHeight: 72 },
    dot: { width: 4, height: 4, marginTop: 2, borderRadius: 2 },
    activeDot: { backgroundColor: colors.accent },
  });
