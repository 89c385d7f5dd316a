// How likely a player is to choose each move: their own recent choices, smoothed towards the masters'.

/** `npm run bench -- prediction` tunes these. */
export const PREDICTION_MODEL = {
  /** A game this much older than the player's newest counts half; twice as old, a third. */
  halfWeightDays: 90,
  /** The masters' choices count as this many games. */
  priorGameCount: 2,
};

function sumRecencyWeights(games, newestDay, halfWeightDays = PREDICTION_MODEL.halfWeightDays) {
  return games.reduce((sum, { day }) => {
    // A date with only a year counts as mid-year, which can be later than `newestDay`.
    const ageDays = Math.max(0, newestDay - day);
    return sum + 1 / (1 + ageDays / halfWeightDays);
  }, 0);
}

/** The player's own moves and "any other move" are equally likely, and unplayed moves divide the latter. */
function computeUniformPrior(games, candidates) {
  const playedCount = candidates.filter((candidate) => candidate.games.length > 0).length;
  const share = 1 / (playedCount + 1);
  return games.length > 0 ? share : share / (candidates.length - playedCount + 1);
}

function computeMasterPrior(move, masterStatistics, moveCount) {
  const masterGames = masterStatistics.moves.find((entry) => entry.move === move)?.games ?? 0;
  return (masterGames + 1) / (masterStatistics.games + moveCount + 1);
}

/**
 * Returns `[{ move, games, probability }]`, likeliest first, for the moves that the player has
 * chosen in a position and for `otherMoves`. The rest of the probability belongs to unlisted moves.
 */
export function predictMoves(
  { tree, masterBook, model = PREDICTION_MODEL },
  positionId,
  otherMoves = [],
) {
  const gamesByMove = new Map(otherMoves.map((move) => [move, []]));
  for (const { move, games } of tree.nodes.get(positionId)?.edges ?? []) {
    gamesByMove.set(move, games);
  }
  const candidates = [...gamesByMove].map(([move, games]) => ({
    move,
    games,
    weight: sumRecencyWeights(games, tree.newestDay, model.halfWeightDays),
  }));
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0);
  const gameCount = candidates.reduce((sum, { games }) => sum + games.length, 0);
  const masterStatistics = masterBook.getStatistics(positionId);

  return candidates
    .map(({ move, games, weight }) => {
      const ownCount = weight && (gameCount * weight) / totalWeight;
      const prior = masterStatistics
        ? computeMasterPrior(move, masterStatistics, candidates.length)
        : computeUniformPrior(games, candidates);
      const priorCount = model.priorGameCount * prior;
      return {
        move,
        games,
        probability: (ownCount + priorCount) / (gameCount + model.priorGameCount),
      };
    })
    .sort((left, right) => right.probability - left.probability);
}
