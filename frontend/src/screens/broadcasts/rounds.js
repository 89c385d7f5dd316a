// What an event's rounds say about the event as a whole.

const hasStatus = (status) => (round) => round.status === status;

/** Returns 'live', 'ongoing' (between rounds), 'upcoming' or 'finished'. */
export function getEventStatus({ rounds }) {
  if (rounds.some(hasStatus('live'))) return 'live';
  if (rounds.every(hasStatus('upcoming'))) return 'upcoming';
  return rounds.every(hasStatus('finished')) ? 'finished' : 'ongoing';
}

/** The round that an event opens on: the latest live one, or else the latest played, or the first. */
export function findCurrentRound({ rounds }) {
  const findLatest = (status) => rounds.filter(hasStatus(status)).pop();
  return findLatest('live') ?? findLatest('finished') ?? rounds[0];
}

export function findNextRound({ rounds }) {
  return rounds.find(hasStatus('upcoming'));
}
