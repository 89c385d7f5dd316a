import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { useContentInsets } from '../theme/layout.js';
import DialogHost from './DialogHost.js';

/**
 * The root of every screen: the page colour and the top and side safe areas. Scrolling content
 * pads its own end by `useContentInsets().bottom`; a fixed layout sets `hasBottomInset`.
 */
export default function ScreenFrame({ hasBottomInset = false, children }) {
  const styles = useStyles(createStyles);
  const insets = useContentInsets();
  const navigation = useContext(NavigationContext);
  const insetStyle = {
    paddingTop: insets.top,
    paddingStart: insets.start,
    paddingEnd: insets.end,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  // The stack navigator ignores VoiceOver's back gesture.
  const handleEscape = () => navigation?.canGoBack() && navigation.goBack();
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={handleEscape}
      style={[styles.screen, insetStyle]}
    >
      <DialogHost>{children}</DialogHost>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
  });
