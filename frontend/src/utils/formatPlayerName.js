/** Game collections leave out the space: 'Carlsen,M' → 'Carlsen, M'. */
export const formatPlayerName = (name) => name.replace(/,(?=\S)/, ', ');
