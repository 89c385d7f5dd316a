// Real events, pushed round by round through the organiser's route.
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { normalizeName } from '@rookscout/core/players/names.js';
import { openInputStreams } from '../../backend/src/lib/files/inputStreams.js';
import { createTestBroadcast } from '../support/broadcasts.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';
import { useTestServer } from '../support/testServer.js';

const ROUND_NUMBER_PATTERN = /\[(?:Round "|Event "Round )(\d+)/;

async function readRounds(fileName) {
  const pgnByRound = [];
  for await (const { stream } of openInputStreams(resolveCorpusPath('broadcasts', fileName), {})) {
    for (const gameText of String(await buffer(stream)).split(/(?<=\n\r?\n)(?=\[\w)/)) {
      const number = ROUND_NUMBER_PATTERN.exec(gameText)[1];
      pgnByRound[number] = (pgnByRound[number] ?? '') + gameText;
    }
  }
  return Object.values(pgnByRound);
}

async function readLines(fileName) {
  return (await readFile(resolveCorpusPath('broadcasts', fileName), 'utf8')).trim().split('\n');
}

describeWithCorpus('broadcasts of real events', () => {
  const server = useTestServer();

  async function pushEvent(fileName, fields) {
    const broadcast = await createTestBroadcast(server, fields);
    const problems = [];
    const boards = [];
    for (const pgn of await readRounds(fileName)) {
      const round = await broadcast.addRound();
      problems.push(...(await round.pushPgn(pgn)).body.problems);
      boards.push(...(await round.readBoards()));
    }
    return { ...(await broadcast.readStandings()), problems, boards };
  }

  test.each([
    'round-robin/candidates-2022',
    'round-robin/london-classic-2016-livechess',
    'round-robin/tata-steel-2017-livechess',
    'swiss/grand-swiss-2025',
  ])('%s matches its points file', async (event) => {
    const { players } = await pushEvent(`${event}.pgn`);
    const expectedRows = (await readLines(`${event}.points.tsv`))
      .slice(1)
      .map((line) => line.split('\t'))
      .map(([name, points, gameCount]) => [normalizeName(name), Number(points), Number(gameCount)]);

    const rows = players.map((row) => [
      normalizeName(row.player.name),
      row.points,
      row.playedCount,
    ]);
    expect(rows.sort()).toEqual(expectedRows.sort());
  });

  test.each([
    ['round-robin/uzchess-2025', 'round_robin'],
    ['swiss/womens-world-rapid-2024', 'swiss'],
  ])('%s matches its tie-break file', async (event, format) => {
    const { players } = await pushEvent(`${event}-headers-only.pgn`, { format });
    const lines = await readLines(`${event}.tiebreaks.txt`);
    const expectedRows = lines.map((line) => line.match(/[\d.]+/g).map(Number));

    const rows = players.map(({ player, points, tieBreakValues }) => [
      Number(player.fideId),
      player.rating,
      points,
      ...tieBreakValues,
    ]);
    expect(rows.sort()).toEqual(expectedRows.sort());
  });

  test('an event in progress keeps its unfinished games and reports its faulty ones', async () => {
    const { boards, problems } = await pushEvent('round-robin/tata-steel-2022-in-progress.pgn');
    expect(boards.filter((board) => board.result === '*')).toHaveLength(4);
    expect(problems.map((problem) => problem.reason).sort()).toEqual([
      'illegal_move',
      'missing_player',
      'missing_player',
      'missing_player',
    ]);
  });

  test.each([
    ['chess960/fischer-random-2019-no-clocks.pgn', 78],
    ['chess960/mainz-2009-no-clocks.pgn', 20],
  ])('%s replays without a problem', async (fileName, gameCount) => {
    const { boards, problems } = await pushEvent(fileName);
    expect({ gameCount: boards.length, problems }).toEqual({ gameCount, problems: [] });
  });

  test('the 2024 Olympiad ends with its medallists on top', async () => {
    const { teams } = await pushEvent('team/olympiad-2024-no-clocks.pgn.zst');
    expect(teams.slice(0, 3)).toMatchObject([
      { name: 'India', points: 21 },
      { name: 'United States', points: 17 },
      { name: 'Uzbekistan', points: 17 },
    ]);
  });
});
