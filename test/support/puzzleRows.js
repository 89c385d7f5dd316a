/** A row of the puzzles table. After Black's Kh8, both Ra8 and Rb8 mate. */
export function createPuzzleRow(id, fields = {}) {
  return {
    id,
    previousFen: '6k1/5ppp/8/8/8/8/8/RR4K1 b - - 0 1',
    moves: 'g8h8 a1a8',
    rating: 1500,
    ratingDeviation: 80,
    themes: ['mateIn1'],
    ...fields,
  };
}
