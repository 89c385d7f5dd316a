import { CHESS960_POSITION_COUNT } from '@rookscout/core/chess/chess960.js';

export function pickChess960Number() {
  return Math.floor(Math.random() * CHESS960_POSITION_COUNT);
}
