import { START_FEN } from '@rookscout/core/chess/fen.js';
import { playSan } from '@rookscout/core/chess/rules.js';
import {
  getCellSquare,
  getSquareCell,
  listMoveSquares,
} from '../../../frontend/src/components/board/boardGeometry.js';
import { computeBoardSize } from '../../../frontend/src/components/board/boardLayoutMetrics.js';
import { trackPieces } from '../../../frontend/src/components/board/boardPieces.js';
import { mapMoveTargets } from '../../../frontend/src/components/board/moveTargets.js';
import { formatNotation } from '../../../frontend/src/utils/formatNotation.js';

describe('geometry', () => {
  test.each([
    ['white', { column: 0, row: 7 }],
    ['black', { column: 7, row: 0 }],
  ])('a1 seen by %s', (orientation, cell) => {
    expect(getSquareCell('a1', orientation)).toEqual(cell);
    expect(getCellSquare(cell, orientation)).toBe('a1');
  });

  test('a cell outside the board has no square', () => {
    expect(getCellSquare({ column: 8, row: 3 }, 'white')).toBeNull();
  });

  test('a null move highlights no square', () => {
    expect(listMoveSquares('0000')).toEqual([]);
  });
});

describe('trackPieces', () => {
  function listSlides(fen, san) {
    const before = trackPieces(fen);
    const originsById = new Map(before.pieces.map(({ id, square }) => [id, square]));
    return trackPieces(playSan(fen, san).fen, before)
      .pieces.filter(({ id, square }) => originsById.get(id) !== square)
      .map(({ id, square }) => originsById.get(id) + square);
  }

  test.each([
    [START_FEN, 'Nf3', ['g1f3']],
    ['4k3/8/8/8/8/8/8/R3K2R w KQ - 0 1', 'O-O', ['e1g1', 'h1f1']],
    ['3r4/4P2k/8/8/8/8/8/K7 w - - 0 1', 'exd8=Q', ['e7d8']],
  ])('from %s, %s slides %j', (fen, san, expectedSlides) => {
    expect(listSlides(fen, san)).toEqual(expectedSlides);
  });
});

describe('mapMoveTargets', () => {
  test.each([
    ['standard', '4k3/8/8/8/8/8/8/4K2R w K - 0 1', 'e1', 'g1', 'O-O'],
    ['standard', '4k3/8/8/8/8/8/8/4K2R w K - 0 1', 'e1', 'h1', 'O-O'],
    ['standard', 'k7/8/8/8/8/8/1K6/4R3 w - - 0 1', 'e1', 'g1', 'Rg1'],
    ['chess960', '4k3/8/8/8/8/8/8/5K1R w K - 0 1', 'f1', 'g1', 'Kg1'],
    ['chess960', '4k3/8/8/8/8/8/8/5K1R w K - 0 1', 'f1', 'h1', 'O-O'],
    ['chess960', '4k3/8/8/8/8/8/8/6KR w K - 0 1', 'g1', 'h1', 'O-O'],
    ['chess960', '4k3/8/8/8/8/8/8/6KR w K - 0 1', 'g1', 'g1', undefined],
    ['chess960', '4k3/8/8/8/8/8/8/3K3R w K - 0 1', 'd1', 'g1', 'O-O'],
  ])('%s %s: %s to %s is %s', (variant, fen, from, to, expectedSan) => {
    expect(mapMoveTargets(fen, variant, from).get(to)?.san).toBe(expectedSan);
  });
});

describe('formatNotation', () => {
  test.each([
    ['figurine', 'en', '12... ♞bxd7 13. e8=♛+ h6 14. ♝b5'],
    ['letters', 'de', '12... Sbxd7 13. e8=D+ h6 14. Lb5'],
    ['letters', 'ar', '12... Nbxd7 13. e8=Q+ h6 14. Bb5'],
  ])('%s in %s', (notation, locale, expectedText) => {
    expect(formatNotation('12... Nbxd7 13. e8=Q+ h6 14. Bb5', { notation, locale })).toBe(
      expectedText,
    );
  });

  test('castling has no line break opportunity', () => {
    expect(formatNotation('9. O-O-O O-O', { notation: 'letters', locale: 'en' })).toBe(
      '9. O-\u2060O-\u2060O O-\u2060O',
    );
  });

  test('a French king is not translated again as a rook', () => {
    expect(formatNotation('Kg1 Rg8', { notation: 'letters', locale: 'fr' })).toBe('Rg1 Tg8');
  });
});

describe('computeBoardSize', () => {
  const slots = {
    hasEvaluationBar: true,
    hasToolbar: true,
    hasSecondary: true,
    playerRowCount: 0,
    boardFooterHeight: 0,
    maxBoardHeightRatio: 1,
    minPanelHeight: 168,
  };

  test.each([
    ['portrait', 390, 763, 384],
    ['portrait', 320, 548, 272],
    ['landscape', 640, 360, 328],
    ['tabletWide', 1180, 820, 680],
    ['tabletUpright', 820, 1180, 648],
  ])('%s at %i by %i is %i', (mode, width, height, expectedSize) => {
    expect(computeBoardSize({ ...slots, mode, width, height })).toBe(expectedSize);
  });
});
