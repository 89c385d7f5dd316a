import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../theme/layout.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics.js';
import VirtualList from './VirtualList.js';

/** A virtualised list in a centred column, whose end stays clear of the tab bar. */
export default function PageList({ hasBottomInset = true, ...listProps }) {
  const { bottom } = useContentInsets();
  return (
    <View style={styles.column}>
      <VirtualList
        contentContainerStyle={{ paddingBottom: (hasBottomInset ? bottom : 0) + SPACING.gutter }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
