import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/metrics.js';

/** An `emblem` beside a title and the sentence that says what the form is for. */
export default function FormHeading({ emblem, title, message }) {
  return (
    <View style={styles.heading}>
      {emblem}
      <View style={styles.texts}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color="secondary">{message}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    marginVertical: SPACING.small,
  },
  texts: { flex: 1, gap: SPACING.tight },
});
