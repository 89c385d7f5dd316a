import { getSurname } from '@rookscout/core/players/names.js';

/** Returns the players' surnames by colour. A missing name is empty. */
export function getPlayerNames({ headers: { White = '', Black = '' } }) {
  return { white: getSurname(White), black: getSurname(Black) };
}
