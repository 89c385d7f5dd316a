import { useMemo } from 'react';
import { shortenPlayerNames } from '../../utils/shortenPlayerNames.js';

/** Maps the names on a round's `boards` to short ones. A move does not replace the Map. */
export function useShortNames(boards = []) {
  const namesJson = JSON.stringify(boards.flatMap(({ white, black }) => [white.name, black.name]));
  return useMemo(() => shortenPlayerNames(JSON.parse(namesJson)), [namesJson]);
}
