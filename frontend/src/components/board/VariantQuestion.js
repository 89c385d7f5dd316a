import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

const VARIANT_LABEL_KEYS = { standard: 'newGame.standard', chess960: 'tools.chess960' };

/** Asks about a FEN whose castling rights depend on the variant. */
export default function VariantQuestion({ onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('analysis.paste.variantQuestion')} />
      <View style={styles.buttons}>
        {Object.entries(VARIANT_LABEL_KEYS).map(([variant, labelKey]) => (
          <Button
            key={variant}
            variant="outline"
            label={t(labelKey)}
            onPress={() => onSelect(variant)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1 },
});
