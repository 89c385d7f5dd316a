import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toolbar from '../../components/board/Toolbar.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Touchable from '../../components/Touchable.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SHAPE_COLORS } from '../../theme/boardThemes.js';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';

export const DRAWING_COLORS = ['green', 'red', 'blue', 'yellow'];

export default function DrawingToolbar({ color, hasShapes, onChangeColor, onClear, onDone }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Toolbar>
      <View role="radiogroup" aria-label={t('analysis.drawing.color')} style={styles.colors}>
        {DRAWING_COLORS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`analysis.drawing.colors.${option}`)}
            aria-checked={option === color}
            onPress={() => onChangeColor(option)}
            style={[styles.option, option === color && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: SHAPE_COLORS[option] }]} />
          </Touchable>
        ))}
      </View>
      <IconButton
        icon="eraser"
        color="secondary"
        label={t('analysis.drawing.clear')}
        disabled={!hasShapes}
        onPress={onClear}
      />
      <Button variant="text" label={t('common.done')} onPress={onDone} />
    </Toolbar>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    colors: { flex: 1, flexDirection: 'row' },
    option: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      padding: 5,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: RADII.pill,
    },
    selected: { borderColor: colors.text },
    swatch: { flex: 1, borderRadius: RADII.pill },
  });
