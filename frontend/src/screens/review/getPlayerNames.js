/** Returns the players' surnames by colour. A missing name is undefined. */
export function getPlayerNames({ headers }) {
  return { white: headers.White?.split(',')[0], black: headers.Black?.split(',')[0] };
}
