import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import DirectionView from '../DirectionView.js';
import StepButton from './StepButton.js';
import Toolbar from './Toolbar.js';

/** Previous and next buttons, after any ToolbarButton children. */
export default function StepToolbar({ hasPrevious, hasNext, onPrevious, onNext, children }) {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({
  steps: {
    flex: 3.4,
    flexDirection: 'row',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.tight,
  },
});
