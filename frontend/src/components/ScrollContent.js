import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useContentInsets } from '../theme/layout.js';
import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, SPACING } from '../theme/metrics.js';

/** A screen's centred scrolling column, kept clear of the keyboard and the tab bar. */
export default function ScrollContent({ isForm = false, ...scrollViewProps }) {
  const { bottom } = useContentInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isForm && styles.form,
          { paddingBottom: bottom + SPACING.section },
        ]}
        {...scrollViewProps}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.section,
    padding: SPACING.gutter,
  },
  form: { maxWidth: MAX_FORM_WIDTH, gap: SPACING.gutter },
});
