import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useContentInsets } from '../theme/layout.js';
import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, SPACING } from '../theme/metrics.js';

/** A screen's centred scrolling column, kept clear of the keyboard and the tab bar. */
export default function ScrollContent({ isForm = false, ...scrollViewProps }) {
  const { bottom } = useContentInsets();
  const { height: windowHeight } = useWindowDimensions();
  // KeyboardAvoidingView takes its parent to start at the top of the window. A form ends at the
  // bottom of the window, which gives the parent's real offset.
  const [parentOffset, setParentOffset] = useState(0);
  const measureParentOffset = ({ nativeEvent: { layout } }) =>
    setParentOffset(Math.max(0, Math.round(windowHeight - layout.y - layout.height)));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={parentOffset}
      onLayout={isForm ? measureParentOffset : undefined}
      style={styles.container}
    >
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
