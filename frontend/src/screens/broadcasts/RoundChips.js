import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Chip from '../../components/Chip.js';
import ChipRow from '../../components/ChipRow.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { useRoundName } from './useRoundName.js';

/** Centres one chip once the row, its content and that chip have all been measured. */
function useCenteredChip() {
  const { direction } = useAppearance();
  const scrollRef = useRef(null);
  const measurementsRef = useRef({});

  function addMeasurement(measurement) {
    const { rowWidth, contentWidth, chipCenter } = Object.assign(
      measurementsRef.current,
      measurement,
    );
    if (!rowWidth || !contentWidth || !chipCenter) return;
    const maxOffset = Math.max(0, contentWidth - rowWidth);
    const offset = Math.min(Math.max(0, chipCenter - rowWidth / 2), maxOffset);
    // iOS and Android measure a mirrored row's offset from the left; CSS measures it from the right.
    const mirroredOffset = Platform.select({ native: offset, default: offset - maxOffset });
    scrollRef.current?.scrollTo({
      x: direction === 'rtl' ? mirroredOffset : offset,
      animated: false,
    });
  }

  return {
    rowProps: {
      ref: scrollRef,
      onLayout: (event) => addMeasurement({ rowWidth: event.nativeEvent.layout.width }),
      onContentSizeChange: (contentWidth) => addMeasurement({ contentWidth }),
    },
    measureChip({ nativeEvent: { layout } }) {
      addMeasurement({ chipCenter: layout.x + layout.width / 2 });
    },
  };
}

export default memo(function RoundChips({ rounds, selectedId, onSelect }) {
  const { t } = useTranslation();
  const formatRoundName = useRoundName();
  const { rowProps, measureChip } = useCenteredChip();
  return (
    <ChipRow role="radiogroup" aria-label={t('broadcasts.rounds')} {...rowProps}>
      {rounds.map(({ id, name, status }) => (
        <Chip
          key={id}
          role="radio"
          label={formatRoundName(name)}
          icon={status === 'live' ? 'access-point' : undefined}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={id === selectedId ? measureChip : undefined}
        />
      ))}
    </ChipRow>
  );
});
