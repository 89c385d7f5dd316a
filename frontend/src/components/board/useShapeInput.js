import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenReader } from '../ScreenReaderContext.js';

/**
 * Turns touches on a BoardView into shapes: a drag is an arrow, and a tap marks a square. A screen
 * reader cannot drag, so with one on, two taps give a shape's start and end.
 */
export function useShapeInput({ color, onDrawArrow, onMarkSquare }) {
  const { t } = useTranslation();
  const screenReader = useScreenReader();
  const [draftArrow, setDraftArrow] = useState(null);
  const [startSquare, setStartSquare] = useState(null);
  const needsTwoTaps = screenReader.isEnabled && Boolean(color);
  if (startSquare !== null && !needsTwoTaps) setStartSquare(null);
  const clearDraft = () => setDraftArrow(null);

  function drawShape(from, to) {
    setStartSquare(null);
    if (to === from) {
      onMarkSquare({ square: from, color });
      screenReader.announce(t('spoken.mark', { square: from }));
    } else {
      onDrawArrow({ from, to, color });
      screenReader.announce(t('spoken.arrow', { from, to }));
    }
  }

  function handleTap(square) {
    if (needsTwoTaps && startSquare === null) {
      setStartSquare(square);
      screenReader.announce(t('spoken.shapeStart', { square }));
    } else {
      drawShape(startSquare ?? square, square);
    }
  }

  function handleDrag(from, to) {
    setDraftArrow(to === null || to === from ? null : { from, to, color });
  }

  function handleRelease(from, to) {
    clearDraft();
    if (to === from) handleTap(from);
    else if (to !== null) drawShape(from, to);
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
