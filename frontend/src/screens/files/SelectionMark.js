import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';

/** A row's check box during selection, the size of the icon tile that it replaces. */
export default function SelectionMark({ isSelected }) {
  return (
    <View style={styles.mark}>
      <Icon
        name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={isSelected ? 'accent' : 'muted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
});
