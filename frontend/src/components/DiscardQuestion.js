import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics.js';
import Button from './Button.js';
import Notice from './Notice.js';

/** Replaces a dialog's footer when the user closes it with unsaved input. */
export default function DiscardQuestion({ onKeep, onDiscard }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('discard.title')} />
      <View style={styles.answers}>
        <Button
          variant="outline"
          label={t('discard.keepEditing')}
          onPress={() => onKeep()}
          style={styles.answer}
        />
        <Button
          variant="danger"
          label={t('discard.confirm')}
          onPress={() => onDiscard()}
          style={styles.answer}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  answer: { flexGrow: 1 },
});
