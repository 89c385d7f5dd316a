import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BoardView from '../../components/board/BoardView.js';
import { useAnnounce } from '../../components/ScreenReaderContext.js';
import { editorActions } from './editorState.js';
import { ERASE_TOOL, MOVE_TOOL, toPieceCode } from './editorTools.js';

/**
 * A tap applies `tool`. A drag moves a piece, or removes it when it ends off the board; with the
 * eraser, or from an empty square, it applies the tool to each square that it crosses.
 */
export default function EditorBoard({ ref, fen, pieces, tool, size, orientation, onEdit }) {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const [selection, setSelection] = useState(null);
  const selectedSquare =
    selection?.pieces === pieces && tool === MOVE_TOOL ? selection.square : null;
  const isPaintingRef = useRef(false);
  const draggableSquares = useMemo(
    () => (tool === ERASE_TOOL ? [] : Object.keys(pieces)),
    [tool, pieces],
  );
  const toolLetter = tool === ERASE_TOOL ? null : tool;

  function announceSquare(square, letter) {
    const content = letter ? t(`board.pieces.${toPieceCode(letter)}`) : t('spoken.emptySquare');
    announce(`${square}, ${content}`);
  }

  function handlePress(square) {
    isPaintingRef.current = tool !== MOVE_TOOL && !draggableSquares.includes(square);
  }

  function handleTap(square) {
    if (tool !== MOVE_TOOL) {
      const letter = pieces[square] === tool ? null : toolLetter;
      onEdit(editorActions.setPiece({ square, letter }));
      announceSquare(square, letter);
    } else if (selectedSquare !== null && selectedSquare !== square) {
      onEdit(editorActions.movePiece({ from: selectedSquare, to: square }));
      announceSquare(square, pieces[selectedSquare]);
    } else {
      setSelection(selectedSquare === null && pieces[square] ? { pieces, square } : null);
    }
  }

  function handleDrag(from, to) {
    if (!isPaintingRef.current) return;
    for (const square of [from, to].filter(Boolean)) {
      onEdit(editorActions.setPiece({ square, letter: toolLetter }));
    }
  }

  function handleRelease(from, to) {
    if (from === to) handleTap(from);
    else if (!isPaintingRef.current) onEdit(editorActions.movePiece({ from, to }));
  }

  const input = {
    draggableSquares,
    onPress: handlePress,
    onDrag: handleDrag,
    onRelease: handleRelease,
  };
  return (
    <View ref={ref} collapsable={false}>
      <BoardView
        fen={fen}
        size={size}
        orientation={orientation}
        input={input}
        squareStates={selectedSquare ? { [selectedSquare]: 'selected' } : undefined}
      />
    </View>
  );
}
