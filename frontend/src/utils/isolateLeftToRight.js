/** Keeps `text`, such as a score or a move, in left-to-right order inside an Arabic line. */
export const isolateLeftToRight = (text) => `\u2066${text}\u2069`;
