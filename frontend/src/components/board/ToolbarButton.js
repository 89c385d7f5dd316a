import { StyleSheet } from 'react-native';
import IconButton from '../IconButton.js';

/** An IconButton that takes its share of a toolbar's width. */
export default function ToolbarButton(iconButtonProps) {
  return <IconButton color="secondary" style={styles.button} {...iconButtonProps} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
