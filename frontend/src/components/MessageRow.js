import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Button from './Button.js';
import Typography from './Typography.js';

// An action that would leave the message less than this goes under it.
const MIN_MESSAGE_WIDTH = 120;

/** A message with an optional `action` (Button props). Other props go to its Typography. */
export default function MessageRow({ message, action, ...textProps }) {
  const { fontScale } = useTextScale();
  return (
    <View style={styles.row}>
      <Typography
        {...textProps}
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </Typography>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.small },
  action: { flexShrink: 1 },
});
