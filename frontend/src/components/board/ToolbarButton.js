import { StyleSheet } from 'react-native';
import IconButton from '../IconButton.js';

/** An IconButton that takes its share of a toolbar's width. */
export default function ToolbarButton({ isDisabled, ...iconButtonProps }) {
  return (
    <IconButton
      color="secondary"
      disabled={isDisabled}
      style={styles.button}
      {...iconButtonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
