// Fuzz targets of the binary readers. Each input must be read, or refused with a CorruptDataError.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { ExplorerReplySchema } from '@rookscout/core/contracts/explorer.js';
import { ByteWriter, CorruptDataError } from '@rookscout/core/masters/bytes.js';
import { createMasterReader } from '@rookscout/core/masters/masterReader.js';
import {
  encodeGameBlock,
  readBlockGame,
  readChunkRows,
  writeChunkRow,
} from '@rookscout/core/masters/pack/packFormat.js';
import { buildDossier, openDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { listLikelyLines } from '@rookscout/core/masters/preparation/likelyLines.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { describePosition } from '@rookscout/core/masters/preparation/positionReport.js';
import { unpackGame } from '@rookscout/core/masters/unpackGame.js';
import fc from 'fast-check';
import { getFenAfter } from '../masterGames.js';
import { formatGame, readRivalGames } from '../opponentGames.js';
import { createMemoryStore } from './memoryMasterStore.js';
import { mutateBytes } from './mutations.js';

const RARE_FEN = getFenAfter('1. e4 c5 2. Nf3');
const PACKED_GAMES = readRivalGames(
  formatGame('1. e4 e5 2. Nf3 Qh4 3. Bc4 Qxe4+ 4. Qe2 d5 5. O-O'),
  formatGame('1. O-O Kd7 2. b8=Q', { FEN: '4k3/1P6/8/8/8/8/8/4K2R w K - 0 1' }),
);

const explore = async (masters, fen) => ExplorerReplySchema.parse(await masters.explore({ fen }));

const MASTER_QUERIES = {
  'a hot position': (masters) => explore(masters, START_FEN),
  'a rare position': (masters) => explore(masters, RARE_FEN),
  'a game search': (masters) => masters.searchGames({ fen: START_FEN, playerNameIds: [1] }),
  "a player's games": (masters) => masters.readGamesOfNames([1]),
};

function allowRefusal(read) {
  return async (input) => {
    try {
      await read(input);
    } catch (error) {
      if (!(error instanceof CorruptDataError)) throw error;
    }
  };
}

function createGameTarget() {
  return {
    inputs: fc.oneof(...PACKED_GAMES.map(({ bytes }) => mutateBytes(bytes))),
    read: (bytes) => unpackGame({ bytes }, PACKED_GAMES[0].labels),
  };
}

function createChunkTarget() {
  const writer = new ByteWriter();
  const block = encodeGameBlock(PACKED_GAMES.map(({ bytes }) => bytes));
  writeChunkRow(writer, { id: 1, bytes: block }, 0);
  return {
    inputs: mutateBytes(writer.toBytes()),
    read: (chunk) => readChunkRows(chunk).map(([, bytes]) => readBlockGame(bytes, 1)),
  };
}

/** Replaces one of the blobs that `query` reads: an index row or a game, equally often. */
async function createQueryTarget(tables, query) {
  const runQuery = (mapBlob) => query(createMasterReader(createMemoryStore(tables, mapBlob)));
  const usedBlobs = new Set();
  await runQuery((bytes) => {
    usedBlobs.add(bytes);
    return bytes;
  });
  const mutateUsedBlob = (table) =>
    fc
      .constantFrom(...[...table.values()].filter((bytes) => usedBlobs.has(bytes)))
      .chain((original) => mutateBytes(original).map((mutated) => ({ original, mutated })));
  return {
    inputs: fc.oneof(mutateUsedBlob(tables.index), mutateUsedBlob(tables.games)),
    read: ({ original, mutated }) => runQuery((bytes) => (bytes === original ? mutated : bytes)),
  };
}

async function createDossierTarget(tables, field) {
  const masters = createMasterReader(createMemoryStore(tables, (bytes) => bytes));
  // One short game, so that most mutations reach the positions that are read below.
  const [{ bytes, labels }] = readRivalGames(formatGame('1. e4 c5 2. Nf3'));
  const dossier = await buildDossier(
    { nameIds: [0] },
    {
      ...masters,
      readGamesOfNames: async () => [{ id: 1, bytes }],
      readLabels: async () => labels,
    },
  );
  return {
    inputs: mutateBytes(fromBase64(dossier[field])),
    read(mutated) {
      const { games, masterBook } = openDossier({ ...dossier, [field]: toBase64(mutated) });
      const opponent = { tree: buildOpeningTree(games, 'white'), masterBook };
      return [describePosition(opponent, START_FEN), listLikelyLines(opponent)];
    },
  };
}

const TARGET_FACTORIES = [
  ['a packed game', createGameTarget],
  ['a chunk of the offline database', createChunkTarget],
  ["a dossier's games", (tables) => createDossierTarget(tables, 'games')],
  ["a dossier's master book", (tables) => createDossierTarget(tables, 'masterBook')],
  ...Object.entries(MASTER_QUERIES).map(([name, query]) => [
    `the stored rows of ${name}`,
    (tables) => createQueryTarget(tables, query),
  ]),
];

/** `create(tables)` takes the result of buildMasterTables, and resolves to `{ inputs, check }`. */
export const BINARY_TARGETS = TARGET_FACTORIES.map(([name, createTarget]) => ({
  name,
  async create(tables) {
    const { inputs, read } = await createTarget(tables);
    return { inputs, check: allowRefusal(read) };
  },
}));
