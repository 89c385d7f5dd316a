import {
  createEditorState,
  describePosition,
  editorActions,
  EMPTY_FEN,
  reduceEditorState,
} from '../../../frontend/src/screens/editor/editorState.js';

const { loadFen, movePiece, setCastlingRight, setTurn, undoEdit } = editorActions;

function getFenAfter(actions, source = {}) {
  return describePosition(actions.reduce(reduceEditorState, createEditorState(source))).fen;
}

test('a castling right ends when its rook leaves the board', () => {
  expect(getFenAfter([movePiece({ from: 'h1', to: null })])).toBe(
    'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBN1 w Qkq - 0 1',
  );
});

test('castling rights return with a king that was moved by mistake', () => {
  const actions = [movePiece({ from: 'e1', to: 'e4' }), movePiece({ from: 'e4', to: 'e1' })];

  expect(getFenAfter(actions)).toContain(' w KQkq ');
});

test('a Chess960 right that names an inner rook can be withdrawn', () => {
  const source = { fen: '4k3/8/8/8/8/8/8/RK3R1R w FQ - 0 1', variant: 'chess960' };

  expect(getFenAfter([], source)).toContain(' w FQ ');
  expect(getFenAfter([setCastlingRight({ right: 'K', isGranted: false })], source)).toContain(
    ' w Q ',
  );
});

test('the en passant square is dropped when the other side is to move', () => {
  const source = { fen: '4k3/8/8/3pP3/8/8/8/4K3 w - d6 0 9' };

  expect(getFenAfter([setTurn('black')], source)).toBe('4k3/8/8/3pP3/8/8/8/4K3 b - - 0 9');
});

test('undo brings back a position that was cleared', () => {
  const actions = [movePiece({ from: 'e2', to: 'e4' }), loadFen({ fen: EMPTY_FEN }), undoEdit()];

  expect(getFenAfter(actions)).toBe('rnbqkbnr/pppppppp/8/8/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 0 1');
});
