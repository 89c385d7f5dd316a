import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useScreenReader } from '../ScreenReaderContext.js';

/**
 * Turns touches on a BoardView into shapes: a drag is an arrow, and a tap marks a square. A screen
 * reader cannot drag, so with one on, two taps give a shape's start and end.
 */
export function useShapeInput({
  fen,
  arrows,
  markedSquares = [],
  color,
  onDrawArrow,
  onMarkSquare,
}) {
  const { t } = useTranslation();
  const screenReader = useScreenReader();
  const [draftArrow, setDraftArrow] = useState(null);
  const [start, setStart] = useState(null);
  const needsTwoTaps = screenReader.isEnabled && Boolean(color);
  if (start !== null && (!needsTwoTaps || start.fen !== fen)) setStart(null);
  const clearDraft = () => setDraftArrow(null);

  // Drawing a shape that is already there removes it.
  function announceShape(shape, existingShapes, drawnText) {
    const isRemoved = existingShapes.some((existingShape) => shallowEqual(existingShape, shape));
    screenReader.announce(isRemoved ? t('spoken.shapeRemoved') : drawnText);
  }

  function drawShape(from, to) {
    setStart(null);
    if (to === from) {
      const mark = { square: from, color };
      onMarkSquare(mark);
      announceShape(mark, markedSquares, t('spoken.mark', { square: from }));
    } else {
      const arrow = { from, to, color };
      onDrawArrow(arrow);
      announceShape(arrow, arrows, t('spoken.arrow', { from, to }));
    }
  }

  function handleTap(square) {
    if (needsTwoTaps && start === null) {
      setStart({ fen, square });
      screenReader.announce(t('spoken.shapeStart', { square }));
    } else {
      drawShape(start?.square ?? square, square);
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
