import ActionMenu from './ActionMenu.js';
import Chip from './Chip.js';
import { useOpenDialog } from './DialogHost.js';

/**
 * A filter chip that opens a menu of `options`, each `{ value, label }`. The first option means
 * "no filter": while it is chosen the chip shows `label`.
 */
export default function MenuChip({ label, options, value, onChange }) {
  const openDialog = useOpenDialog();
  const activeOption = options.slice(1).find((option) => option.value === value);
  const actions = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <Chip
      hasMenu
      label={activeOption?.label ?? label}
      aria-label={activeOption ? `${label}: ${activeOption.label}` : label}
      isSelected={Boolean(activeOption)}
      onPress={() => openDialog(ActionMenu, { title: label, actions })}
    />
  );
}
