// A modal panel: a bottom sheet on an upright phone and a centred card elsewhere.
//   {isOpen && <Dialog title="…" onClose={…} footer={<Button … />}>…</Dialog>}
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import { useWindowLayout } from '../theme/layout.js';
import { MAX_FORM_WIDTH, RADII, SPACING } from '../theme/metrics.js';
import DirectionView from './DirectionView.js';
import IconButton from './IconButton.js';
import SlideIn from './SlideIn.js';
import Typography from './Typography.js';

const SUPPORTED_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** `isFlush` drops the body's padding, for rows. `hasUnsavedInput` ignores taps on the scrim. */
export default function Dialog({
  title,
  onClose,
  footer,
  isFlush = false,
  hasUnsavedInput = false,
  children,
  ...modalProps
}) {
  const { t } = useTranslation();
  const { direction } = useAppearance();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const insetStyle = {
    marginTop: insets.top + SPACING.small,
    paddingBottom: isWide ? 0 : insets.bottom,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={() => onClose()}
      {...modalProps}
    >
      <DirectionView direction={direction} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, isWide && styles.centered]}
        >
          <SlideIn
            offset={32}
            onAccessibilityEscape={onClose}
            style={[styles.panel, isWide && styles.card, insetStyle]}
          >
            <View style={styles.header}>
              <Typography role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Typography>
              <IconButton
                icon="close"
                color="secondary"
                label={t('common.close')}
                onPress={() => onClose()}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isFlush ? styles.flushBody : styles.body}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.body}>{footer}</View>}
          </SlideIn>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    centered: { justifyContent: 'center' },
    panel: {
      flexShrink: 1,
      width: '100%',
      overflow: 'hidden',
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.card,
    },
    card: { maxWidth: MAX_FORM_WIDTH, marginBottom: SPACING.small, borderRadius: RADII.sheet },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.small,
      paddingStart: SPACING.gutter,
      paddingEnd: SPACING.small,
    },
    title: { flex: 1 },
    body: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
    flushBody: { paddingBottom: SPACING.small },
  });
