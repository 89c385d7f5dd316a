import { useState } from 'react';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';

/** The selected ids of a list. While it is active, tapping a row selects instead of opening. */
export function useSelection() {
  const triggerHaptic = useHaptics();
  const [ids, setIds] = useState(null);
  const end = () => setIds(null);
  useHardwareBack(ids !== null, end);

  function toggleId(id) {
    triggerHaptic('selection');
    const nextIds = new Set(ids);
    if (!nextIds.delete(id)) nextIds.add(id);
    setIds(nextIds.size > 0 ? nextIds : null);
  }

  return {
    isActive: ids !== null,
    count: ids?.size ?? 0,
    hasId: (id) => ids?.has(id) ?? false,
    listIds: () => [...ids],
    selectIds: (nextIds) => setIds(new Set(nextIds)),
    toggleId,
    end,
  };
}

/** Returns the props that make a row open on a tap and join `selection` on a long press. */
export function getSelectableRowProps(selection, id, onOpen) {
  const toggle = () => selection.toggleId(id);
  if (!selection.isActive) return { onPress: onOpen, onLongPress: toggle };
  const isSelected = selection.hasId(id);
  return {
    role: 'checkbox',
    'aria-checked': isSelected,
    isSelected,
    onPress: toggle,
    onLongPress: toggle,
  };
}
