// Builds broadcasts for tests through the organiser's routes.

const PGN_HEADERS = { headers: { 'content-type': 'application/x-chess-pgn' } };

/** Returns one game as LiveChess writes it. Further `tags` are named as in PGN. */
export function formatFeedGame({ moves = '', ...tags } = {}) {
  const allTags = {
    Event: 'Test',
    White: 'Adler, Anna',
    Black: 'Brandt, Boris',
    Result: '*',
    ...tags,
  };
  const tagLines = Object.entries(allTags).map(([name, value]) => `[${name} "${value}"]\n`);
  return `${tagLines.join('')}\n${moves} ${allTags.Result}\n\n`;
}

function createRoundDriver(organiser, round) {
  const readBoards = async () =>
    (await organiser.get(`/broadcast-rounds/${round.id}/boards`)).body.boards;
  const pushPgn = (pgn) => organiser.post(`/broadcast-rounds/${round.id}/pgn`, pgn, PGN_HEADERS);
  return {
    id: round.id,
    readBoards,
    pushPgn,
    pushGames: (...games) => pushPgn(games.map(formatFeedGame).join('')),
    async readFirstGame() {
      const [{ gameId }] = await readBoards();
      return (await organiser.get(`/broadcast-games/${gameId}`)).body.game;
    },
  };
}

export async function createTestBroadcast(server, fields = {}) {
  const organiser = await server.createUser({ role: 'organiser' });
  const { id } = (await organiser.post('/broadcasts', { name: 'Test Open', ...fields })).body
    .broadcast;
  let roundCount = 0;
  return {
    id,
    organiser,
    async addRound({ startsAt = server.clock.now().toISOString() } = {}) {
      roundCount += 1;
      const { body } = await organiser.post(`/broadcasts/${id}/rounds`, {
        name: `Round ${roundCount}`,
        startsAt,
      });
      return createRoundDriver(organiser, body.round);
    },
    readRounds: async () => (await organiser.get(`/broadcasts/${id}`)).body.broadcast.rounds,
    readStandings: async () => (await organiser.get(`/broadcasts/${id}/standings`)).body,
  };
}
