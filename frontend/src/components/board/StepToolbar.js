import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import DirectionView from '../DirectionView.js';
import Icon from '../Icon.js';
import { memoizeControl } from '../memoizeControl.js';
import Touchable from '../Touchable.js';
import Toolbar from './Toolbar.js';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 90;

const StepButton = memoizeControl(function StepButton({ icon, label, isEnabled, onPress }) {
  const styles = useStyles(createStyles);
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled while held may get no press-out event.
  if (isHeld && !isEnabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    onPress();
    const timer = setInterval(onPress, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, onPress]);

  return (
    <Touchable
      aria-label={label}
      disabled={!isEnabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} size={30} />
    </Touchable>
  );
});

/** Previous and next buttons that repeat while held, after any ToolbarButton children. */
export default function StepToolbar({ hasPrevious, hasNext, onPrevious, onNext, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Toolbar>
      {children}
      <DirectionView style={styles.steps}>
        <StepButton
          icon="chevron-left"
          label={t('board.previousMove')}
          isEnabled={hasPrevious}
          onPress={onPrevious}
        />
        <StepButton
          icon="chevron-right"
          label={t('board.nextMove')}
          isEnabled={hasNext}
          onPress={onNext}
        />
      </DirectionView>
    </Toolbar>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    steps: {
      flex: 3.4,
      flexDirection: 'row',
      gap: SPACING.tight,
      paddingHorizontal: SPACING.tight,
    },
    button: {
      flex: 1,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
  });
