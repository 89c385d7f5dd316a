import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listNodes } from '@rookscout/core/chess/game.js';
import { readPgnGame, readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { writePortablePgn } from '@rookscout/core/chess/pgnWriter.js';
import { ensureString } from 'ensure-string';
import { execa } from 'execa';
import '../../backend/src/installTextDecoder.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';

const PGN_EXTRACT_PATH = '/usr/games/pgn-extract';
const SCID_PATH = '/usr/games/tkscid';
const SCID_IMPORT_SCRIPT = `
  lassign [sc_base import [sc_base create SCID4 base] export.pgn] gameCount warnings
  puts "$gameCount $warnings"
  exit`;

const EXPECTED_PROBLEMS = [
  'chesslib/err.pgn 1 illegal_move',
  'kokopu/pgns-linebreak-mac.pgn 1 illegal_move',
  'kokopu/pgns-linebreak-windows.pgn 1 illegal_move',
  'kokopu/pgns-semantic-error.pgn 1 illegal_move',
  'kokopu/pgns-semantic-error.pgn 2 illegal_move',
  'kokopu/pgns-semantic-error.pgn 3 invalid_fen',
  'kokopu/pgns-semantic-error.pgn 6 illegal_move',
  'kokopu/pgns-semantic-error.pgn 7 illegal_move',
];

function readSamples() {
  const fileNames = readdirSync(resolveCorpusPath('pgn-samples'), { recursive: true });
  return fileNames
    .filter((fileName) => fileName.endsWith('.pgn'))
    .sort()
    .flatMap((fileName) => {
      const text = ensureString(readFileSync(resolveCorpusPath('pgn-samples', fileName)));
      return Array.from(readPgnGames(text), (entry) => ({ fileName, ...entry }));
    });
}

function describeContent({ headers, startFen, variant, result, ...game }) {
  const nodes = listNodes(game).map(({ id, parentId, children, ...node }) => node);
  return JSON.stringify([Object.entries(headers).sort(), startFen, variant, result, nodes]);
}

describeWithCorpus('PGN samples', () => {
  let entries;
  let games;
  let directory;

  beforeAll(() => {
    entries = readSamples();
    games = entries
      .filter(({ game }) => game)
      .map((entry) => ({ ...entry, pgn: writePortablePgn(entry.game) }));
    directory = mkdtempSync(path.join(tmpdir(), 'rookscout-export-'));
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  test('the games with faults are reported by number and cause', () => {
    const reported = entries.filter(
      ({ problem }) => problem && problem.code !== 'unsupported_variant',
    );
    expect(
      reported.map(
        ({ fileName, gameNumber, problem }) => `${fileName} ${gameNumber} ${problem.code}`,
      ),
    ).toEqual(EXPECTED_PROBLEMS);
  });

  test('the games of other variants are skipped', () => {
    expect(entries.filter(({ problem }) => problem?.code === 'unsupported_variant')).toHaveLength(
      14,
    );
  });

  test('every other game survives export and import unchanged', () => {
    const changed = games.filter(
      ({ game, pgn }) => describeContent(readPgnGame(pgn).game) !== describeContent(game),
    );
    expect(changed.map(({ fileName, gameNumber }) => `${fileName} ${gameNumber}`)).toEqual([]);
  });

  function writeExport(exportedGames) {
    writeFileSync(path.join(directory, 'export.pgn'), exportedGames.map(({ pgn }) => pgn).join(''));
  }

  const testIfInstalled = (programPath) => (existsSync(programPath) ? test : test.skip);

  testIfInstalled(PGN_EXTRACT_PATH)('pgn-extract reads the export without complaint', async () => {
    writeExport(games);
    const options = ['-r', '-s', '--quiet', '--allownullmoves', 'export.pgn'];
    const { stderr } = await execa(PGN_EXTRACT_PATH, options, { cwd: directory });
    expect(stderr).toBe('');
  });

  testIfInstalled(SCID_PATH)('Scid reads the export without complaint', async () => {
    // Scid has no Chess960.
    const supportedGames = games.filter(({ game }) => game.variant === 'standard');
    writeExport(supportedGames);
    writeFileSync(path.join(directory, 'import.tcl'), SCID_IMPORT_SCRIPT);
    const { stdout } = await execa(SCID_PATH, ['import.tcl'], { cwd: directory });
    expect(stdout.trim()).toBe(String(supportedGames.length));
  });
});
