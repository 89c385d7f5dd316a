import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';

/** A decorative Material icon. `isDirectional` mirrors it in a right-to-left layout. */
export default memo(function Icon({ name, size = 24, color = 'text', isDirectional = false }) {
  const { colors, direction } = useAppearance();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isDirectional && direction === 'rtl' ? styles.mirrored : undefined}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
