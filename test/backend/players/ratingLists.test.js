import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { loadRatingLists } from '../../../backend/src/lib/players/loadRatingLists.js';
import { formatGame } from '../../support/opponentGames.js';
import {
  formatRatingList,
  loadListText,
  loadPlayers,
  withTemporaryFile,
} from '../../support/ratingLists.js';
import { runAdmin } from '../../support/runAdmin.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

const readPlayer = async (id) => (await server.services.players.readPlayers([String(id)]))[0];

describe('loading', () => {
  test('the command loads a combined list', async () => {
    const player = {
      id: 101,
      name: 'Aalto, Eva',
      federation: 'BRN',
      title: 'IM',
      womensTitle: 'WGM',
      rating: 2410,
      blitz: 2350,
      birthYear: 1999,
    };
    const { stdout } = await withTemporaryFile(
      'players_list.txt',
      formatRatingList([player], 'combined'),
      (filePath) => runAdmin(server.databaseUrl, ['players', 'load', filePath]),
    );
    expect(stdout).toContain('players_list.txt: 1 players, 1 new or changed');
    expect(await readPlayer(101)).toEqual({
      id: '101',
      name: 'Aalto, Eva',
      country: 'BHR',
      federation: 'BRN',
      title: 'IM',
      fideId: '101',
      birthYear: 1999,
      ratings: { standard: 2410, rapid: null, blitz: 2350 },
      gameCount: 0,
    });
  });

  test('a separate list changes only its own rating', async () => {
    await loadPlayers(server.db, [{ id: 102, name: 'Bakke, Ola', rating: 1900 }]);
    await loadListText(
      server.db,
      formatRatingList([{ id: 102, name: 'Bakke, Ola', rating: 1850 }]),
      'rapid_rating_list.txt',
    );
    expect((await readPlayer(102)).ratings).toEqual({ standard: 1900, rapid: 1850, blitz: null });
  });

  test('the file name outranks --type', async () => {
    const list = formatRatingList([{ id: 190, name: 'Ekdal, Siv', rating: 1850 }]);
    await withTemporaryFile('fide-rapid.txt', list, (filePath) =>
      loadRatingLists(server.db, { filePaths: [filePath], ratingType: 'blitz' }),
    );
    expect((await readPlayer(190)).ratings).toMatchObject({ rapid: 1850, blitz: null });
  });

  test("after next month's list, a renamed player is found under the new name only", async () => {
    await loadPlayers(server.db, [{ id: 103, name: 'Castell, Ida' }]);
    await loadPlayers(server.db, [{ id: 103, name: 'Dunmore, Ida' }]);
    const countMatches = async (name) =>
      (await server.services.players.searchPlayers({ name })).players.length;
    expect([await countMatches('Castell'), await countMatches('Dunmore')]).toEqual([0, 1]);
  });

  test('loading the same list again changes nothing', async () => {
    await loadPlayers(server.db, [{ id: 104, name: 'Eide, Tor' }]);
    expect(await loadPlayers(server.db, [{ id: 104, name: 'Eide, Tor' }])).toMatchObject([
      { playerCount: 1, changedCount: 0 },
    ]);
  });

  test('a name padded by bytes does not shift the rating', async () => {
    await loadListText(
      server.db,
      formatRatingList([{ id: 105, name: 'Mueller, Joerg', rating: 2123 }]).replace(
        'Mueller, Joerg',
        'Müller, Jörg',
      ),
    );
    expect(await readPlayer(105)).toMatchObject({
      name: 'Müller, Jörg',
      ratings: { standard: 2123 },
    });
  });

  test('an unreadable row is reported by its line number', async () => {
    const reports = await loadPlayers(server.db, [
      { id: 106, name: 'Foss, Liv' },
      { id: 107, name: 'Gran, Per', rating: '2x00' },
    ]);
    expect(reports).toMatchObject([{ playerCount: 1, unreadableLines: [3] }]);
  });

  test('a separate list of unknown time control is refused', async () => {
    await expect(loadListText(server.db, formatRatingList([]), 'list.txt')).rejects.toThrow(
      'pass --type',
    );
  });
});

describe.each([
  ['games first', 'Aas', 200],
  ['rating list first', 'Bye', 300],
])('tying games to players, %s', (order, surname, baseId) => {
  const players = ['Anna', 'Bjorn', 'Carl', 'Carl', 'Dag'].map((givenName, index) => ({
    id: baseId + index,
    name: `${surname}, ${givenName}`,
  }));
  const pgn = [
    { White: 'Respelled,X', WhiteFideId: baseId },
    { White: `${surname},B` },
    { White: `Bjorn ${surname} (NOR)` },
    { White: `${surname}, Carl` },
    { White: `${surname}, Dag`, WhiteElo: 2750 },
  ]
    .map((tags, index) =>
      formatGame('1. e4 e5', { ...tags, Date: `${1800 + baseId / 10}.01.0${index + 1}` }),
    )
    .join('');
  const countGames = async (index) => (await readPlayer(baseId + index)).gameCount;

  beforeAll(async () => {
    const steps = [
      () => replaceSource(server.services.pool, { source: order, pgn }),
      () => loadPlayers(server.db, players),
    ];
    for (const runStep of order === 'games first' ? steps : steps.reverse()) await runStep();
  });

  test('a FIDE id decides, whatever the spelling', async () => expect(await countGames(0)).toBe(1));
  test('a name that only one player fits is theirs', async () =>
    expect(await countGames(1)).toBe(2));
  test('namesakes get none of the games', async () =>
    expect([await countGames(2), await countGames(3)]).toEqual([0, 0]));

  test('a far stronger player of the same name stays a player of their own', async () => {
    const { players: found } = await server.services.players.searchPlayers({
      name: `Dag ${surname}`,
    });
    expect(found.map(({ fideId, gameCount }) => [fideId, gameCount])).toEqual([
      [null, 1],
      [String(baseId + 4), 0],
    ]);
  });
});
