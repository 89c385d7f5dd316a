import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { TOOLBAR_HEIGHT } from './boardLayoutMetrics.js';

/** The row of controls at the foot of a BoardLayout. */
export default function Toolbar({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.toolbar}>{children}</View>;
}

const createStyles = (colors) =>
  StyleSheet.create({
    toolbar: {
      height: TOOLBAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.tight,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
