import { RATING_STEP } from '@rookscout/core/masters/facets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Chip from '../../components/Chip.js';
import Dialog from '../../components/Dialog.js';
import { useOpenDialog } from '../../components/DialogHost.js';
import Section from '../../components/Section.js';
import Stepper from '../../components/Stepper.js';
import { SPACING } from '../../theme/metrics.js';

// A stepper at its end means that the range is open on that side.
const OPEN_MINIMUM = 1300;
const OPEN_MAXIMUM = 2900;
const PRESET_RANGES = [
  {},
  { maxRating: 2000 },
  { minRating: 2000, maxRating: 2200 },
  { minRating: 2200, maxRating: 2400 },
  { minRating: 2400, maxRating: 2600 },
  { minRating: 2400 },
  { minRating: 2600 },
];

function formatRange(t, { minRating, maxRating }) {
  if (minRating && maxRating) {
    return t('explorer.rating.between', { range: `${minRating}–${maxRating}` });
  }
  if (minRating) return t('explorer.rating.between', { range: `${minRating}+` });
  return maxRating ? t('explorer.rating.below', { maxRating }) : t('explorer.rating.all');
}

function RatingRangeDialog({ range, onChange, onClose }) {
  const { t } = useTranslation();
  const [minimum, setMinimum] = useState(range.minRating ?? OPEN_MINIMUM);
  const [maximum, setMaximum] = useState(range.maxRating ?? OPEN_MAXIMUM);
  const customRange = {
    minRating: minimum === OPEN_MINIMUM ? undefined : minimum,
    maxRating: maximum === OPEN_MAXIMUM ? undefined : maximum,
  };

  function applyRange({ minRating, maxRating }) {
    onChange({ minRating, maxRating });
    onClose();
  }

  return (
    <Dialog
      title={t('explorer.rating.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => applyRange(customRange)} />}
    >
      <View style={styles.presets}>
        {PRESET_RANGES.map((preset, index) => (
          <Chip
            key={index}
            label={formatRange(t, preset)}
            isSelected={
              preset.minRating === customRange.minRating &&
              preset.maxRating === customRange.maxRating
            }
            onPress={() => applyRange(preset)}
          />
        ))}
      </View>
      <View style={styles.bounds}>
        <Section title={t('explorer.rating.from')} style={styles.bound}>
          <Stepper
            label={t('explorer.rating.from')}
            value={minimum}
            valueText={customRange.minRating ?? '–'}
            min={OPEN_MINIMUM}
            max={maximum - RATING_STEP}
            step={RATING_STEP}
            onChange={setMinimum}
          />
        </Section>
        <Section title={t('explorer.rating.to')} style={styles.bound}>
          <Stepper
            label={t('explorer.rating.to')}
            value={maximum}
            valueText={customRange.maxRating ?? '–'}
            min={minimum + RATING_STEP}
            max={OPEN_MAXIMUM}
            step={RATING_STEP}
            onChange={setMaximum}
          />
        </Section>
      </View>
    </Dialog>
  );
}

/** `range` is `{ minRating, maxRating }`, either of which may be undefined. */
export default function RatingFilterChip({ range, onChange }) {
  const { t } = useTranslation();
  const openDialog = useOpenDialog();
  const isActive = Boolean(range.minRating || range.maxRating);
  const name = t('explorer.rating.name');
  return (
    <Chip
      hasMenu
      label={isActive ? formatRange(t, range) : name}
      aria-label={isActive ? `${name}: ${formatRange(t, range)}` : name}
      isSelected={isActive}
      onPress={() => openDialog(RatingRangeDialog, { range, onChange })}
    />
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  bounds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  bound: { flexGrow: 1 },
});
