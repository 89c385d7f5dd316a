// A modal panel: a bottom sheet on an upright phone and a centred card elsewhere.
//   {isOpen && <Dialog title="…" onClose={…} footer={<Button … />}>…</Dialog>}
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import { useContentInsets, useWindowLayout } from '../theme/layout.js';
import { MAX_FORM_WIDTH, RADII, SPACING } from '../theme/metrics.js';
import { TextScaleProvider } from '../theme/TextScaleContext.js';
import Deferred from './Deferred.js';
import DirectionView from './DirectionView.js';
import DiscardQuestion from './DiscardQuestion.js';
import IconButton from './IconButton.js';
import SlideIn from './SlideIn.js';
import Typography from './Typography.js';

const SUPPORTED_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
// Above the keyboard of a phone on its side, a fixed header and footer would hide the fields.
const MIN_FIXED_LAYOUT_HEIGHT = 260;
const MAX_CARD_HEIGHT = 760;
const MAX_COLUMNS_WIDTH = 680;

/**
 * `footer` holds the main button, which stays in view while the body scrolls. `isFlush` drops the
 * body's padding, for rows. `hasColumns` widens the card on a phone on its side. `hasUnsavedInput`
 * asks before closing.
 */
export default function Dialog({
  title,
  onClose,
  footer,
  isFlush = false,
  hasColumns = false,
  hasUnsavedInput = false,
  children,
  ...modalProps
}) {
  const { t } = useTranslation();
  const { direction } = useAppearance();
  const { isWide, isLandscape, isTablet } = useWindowLayout();
  const { contentWidth } = useContentInsets();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const [isShort, setIsShort] = useState(false);
  const [wasCloseRequested, setWasCloseRequested] = useState(false);
  if (wasCloseRequested && !hasUnsavedInput) setWasCloseRequested(false);
  const insetStyle = {
    marginTop: insets.top + SPACING.small,
    marginBottom: isWide ? insets.bottom + SPACING.small : 0,
    paddingBottom: isWide ? 0 : insets.bottom,
  };
  const isWidened = hasColumns && isLandscape && !isTablet;
  const widenedStyle = { maxWidth: Math.min(MAX_COLUMNS_WIDTH, contentWidth - SPACING.gutter) };

  function requestClose() {
    if (hasUnsavedInput) setWasCloseRequested(!wasCloseRequested);
    else onClose();
  }

  const header = (
    <View style={styles.header}>
      <Typography role="heading" variant="heading" numberOfLines={3} style={styles.title}>
        {title}
      </Typography>
      <IconButton icon="close" color="secondary" label={t('common.close')} onPress={requestClose} />
    </View>
  );
  const actions = wasCloseRequested ? (
    <DiscardQuestion onKeep={() => setWasCloseRequested(false)} onDiscard={onClose} />
  ) : (
    footer
  );
  const actionBar = actions && <View style={[styles.body, styles.actions]}>{actions}</View>;
  const hasFixedActions = !isShort || wasCloseRequested;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={requestClose}
      {...modalProps}
    >
      <DirectionView direction={direction} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardFrame}>
          <View
            onLayout={({ nativeEvent }) =>
              setIsShort(nativeEvent.layout.height < MIN_FIXED_LAYOUT_HEIGHT)
            }
            style={[styles.container, isWide && styles.centered]}
          >
            <Deferred>
              <SlideIn
                offset={32}
                onAccessibilityEscape={requestClose}
                style={[styles.panel, isWide && styles.card, isWidened && widenedStyle, insetStyle]}
              >
                <TextScaleProvider>
                  {!isShort && header}
                  {/* A menu cut between two rows would otherwise look complete. */}
                  <ScrollView
                    ref={scrollRef}
                    persistentScrollbar
                    keyboardShouldPersistTaps="handled"
                    onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
                  >
                    {isShort && header}
                    <View
                      style={[!isFlush && styles.body, (isFlush || actions) && styles.tightEnd]}
                    >
                      {children}
                    </View>
                    {!hasFixedActions && actionBar}
                  </ScrollView>
                  {hasFixedActions && actionBar}
                </TextScaleProvider>
              </SlideIn>
            </Deferred>
          </View>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
    keyboardFrame: { flex: 1, pointerEvents: 'box-none' },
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
    card: {
      maxWidth: MAX_FORM_WIDTH,
      maxHeight: MAX_CARD_HEIGHT,
      borderRadius: RADII.sheet,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.small,
      paddingStart: SPACING.gutter,
      paddingEnd: SPACING.small,
    },
    title: { flex: 1 },
    body: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
    tightEnd: { paddingBottom: SPACING.small },
    actions: { paddingTop: SPACING.small },
  });
