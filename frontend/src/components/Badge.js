import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { MAX_DENSE_FONT_SCALE } from '../theme/TextScaleContext.js';
import Typography from './Typography.js';

const TONES = {
  accent: { background: 'accentTint', text: 'accent' },
  neutral: { background: 'recess', text: 'secondary' },
  warning: { background: 'warningTint', text: 'warning' },
  danger: { background: 'dangerTint', text: 'danger' },
};

export default function Badge({ label, tone = 'accent', numberOfLines = 1, style }) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }, style]}>
      <Typography
        variant="detail"
        weight={700}
        color={TONES[tone].text}
        align="center"
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 6 },
});
