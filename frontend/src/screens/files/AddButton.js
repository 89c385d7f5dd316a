import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionMenu from '../../components/ActionMenu.js';
import IconButton from '../../components/IconButton.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { useContentInsets } from '../../theme/layout.js';
import { RADII, SPACING } from '../../theme/metrics.js';

const BUTTON_SIZE = 56;

/** The padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.gutter;

/** The floating button, which opens a menu of `actions`. */
export default function AddButton({ actions }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bottom } = useContentInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="plus"
        color="onAccent"
        label={t('files.add')}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.button, { bottom: bottom + SPACING.gutter }]}
      />
      {isMenuOpen && (
        <ActionMenu title={t('files.add')} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: SPACING.gutter,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
  });
