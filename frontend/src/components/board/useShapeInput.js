import { useState } from 'react';

/** Turns touches on a BoardView into shapes: a drag is an arrow, and a tap marks a square. */
export function useShapeInput({ color, onDrawArrow, onMarkSquare }) {
  const [draftArrow, setDraftArrow] = useState(null);
  const clearDraft = () => setDraftArrow(null);

  function handleDrag(from, to) {
    setDraftArrow(to === null || to === from ? null : { from, to, color });
  }

  function handleRelease(from, to) {
    clearDraft();
    if (to === from) onMarkSquare({ square: from, color });
    else if (to !== null) onDrawArrow({ from, to, color });
  }

  return {
    input: {
      onPress: clearDraft,
      onDrag: handleDrag,
      onRelease: handleRelease,
      onCancel: clearDraft,
    },
    draftArrow,
  };
}
