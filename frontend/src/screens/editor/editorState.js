// The position editor's state, `{ setup, variant }`, where `setup` is what parseFen returns.
// Castling rights and the en passant square are kept as chosen, and count only while possible.
import { createAction, createSlice } from '@reduxjs/toolkit';
import { findCastlingRooks, formatCastlingRights } from '@rookscout/core/chess/castlingRights.js';
import { formatFen, parseFen, START_FEN } from '@rookscout/core/chess/fen.js';
import { listCastlingRights, listEnPassantSquares } from '@rookscout/core/chess/fenValidation.js';

export const EMPTY_FEN = '8/8/8/8/8/8/8/8 w - - 0 1';

export function createEditorState({ fen = START_FEN, variant = 'standard' }) {
  return { setup: parseFen(fen), variant };
}

/** Returns K, Q, k or q for a castling letter, which in Chess960 may be a rook's file. */
function getCastlingRight(pieces, letter) {
  if ('KQkq'.includes(letter)) return letter;
  const isWhite = letter === letter.toUpperCase();
  const kingSquare = Object.keys(pieces).find((square) => pieces[square] === (isWhite ? 'K' : 'k'));
  const right = letter.toLowerCase() > kingSquare?.[0] ? 'k' : 'q';
  return isWhite ? right.toUpperCase() : right;
}

const editorSlice = createSlice({
  name: 'editor',
  initialState: () => createEditorState({}),
  reducers: {
    loadFen: (state, { payload }) => createEditorState({ variant: state.variant, ...payload }),
    /** A null `letter` empties the square. */
    setPiece({ setup }, { payload: { square, letter } }) {
      if (letter === null) delete setup.pieces[square];
      else setup.pieces[square] = letter;
      setup.halfmoveClock = 0;
    },
    /** A null `to` takes the piece off the board. */
    movePiece({ setup }, { payload: { from, to } }) {
      if (setup.pieces[from] === undefined) return;
      if (to !== null) setup.pieces[to] = setup.pieces[from];
      delete setup.pieces[from];
      setup.halfmoveClock = 0;
    },
    setTurn({ setup }, { payload: turn }) {
      setup.turn = turn;
    },
    setCastlingRight({ setup }, { payload: { right, isGranted } }) {
      const otherLetters = Array.from(setup.castling).filter(
        (letter) => getCastlingRight(setup.pieces, letter) !== right,
      );
      setup.castling = otherLetters.join('') + (isGranted ? right : '');
    },
    setEnPassant({ setup }, { payload: square }) {
      setup.enPassant = square;
    },
    setVariant(state, { payload: variant }) {
      state.variant = variant;
    },
  },
});

export const editorActions = { ...editorSlice.actions, undoEdit: createAction('editor/undoEdit') };

/** Each state links to the `previous` one, which is all that undo needs. */
export function reduceEditorState(state, action) {
  if (editorActions.undoEdit.match(action)) return state.previous ?? state;
  const nextState = editorSlice.reducer(state, action);
  return nextState === state ? state : { ...nextState, previous: state };
}

/** Returns the FEN, and the castling and en passant options that the pieces allow. */
export function describePosition({ setup, variant }) {
  const castling = formatCastlingRights(setup.pieces, findCastlingRooks(setup, variant));
  const grantedRights = Array.from(castling, (letter) => getCastlingRight(setup.pieces, letter));
  const enPassantSquares = listEnPassantSquares(setup);
  const enPassant = enPassantSquares.includes(setup.enPassant) ? setup.enPassant : null;
  return {
    fen: formatFen({ ...setup, castling, enPassant }),
    castlingOptions: listCastlingRights(setup, variant).map((right) => ({
      right,
      isGranted: grantedRights.includes(right),
    })),
    enPassantSquares,
    enPassant,
  };
}
