import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { useContentInsets } from '../theme/layout.js';

/**
 * The root of every screen: the page colour and the top and side safe areas. Scrolling content
 * pads its own end by `useContentInsets().bottom`; a fixed layout sets `hasBottomInset`.
 */
export default function ScreenFrame({ hasBottomInset = false, children }) {
  const styles = useStyles(createStyles);
  const insets = useContentInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingStart: insets.start,
    paddingEnd: insets.end,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return <View style={[styles.screen, insetStyle]}>{children}</View>;
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
  });
