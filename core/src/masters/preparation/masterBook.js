// The master statistics that travel inside a dossier, for the positions that its player reaches most.
import { formatFenKey } from '../../board/boardFen.js';
import { parseSan } from '../../board/san.js';
import { COLORS } from '../../chess/fen.js';
import { ByteReader, ByteWriter } from '../bytes.js';
import { buildOpeningTree } from './openingTree.js';
import { playMove, START_POSITION } from './positions.js';

const MAX_POSITIONS_PER_COLOR = 300;
/** The masters' most played moves are kept, and any other that occurs in the player's games. */
const POPULAR_MOVE_COUNT = 4;

const toBookKey = (positionId) => positionId | 0;

function selectNodes(tree) {
  return [...tree.nodes.values()]
    .filter((node) => node.edges.length > 0)
    .sort((left, right) => right.games.length - left.games.length || left.ply - right.ply)
    .slice(0, MAX_POSITIONS_PER_COLOR);
}

/** Returns `[{ position, playedMoves }]`. */
function selectPositions(games) {
  const positions = new Map([[START_POSITION.id, START_POSITION]]);
  function resolvePosition({ id, parent, move }) {
    if (!positions.has(id)) positions.set(id, playMove(resolvePosition(parent), move));
    return positions.get(id);
  }

  const entries = new Map();
  for (const node of COLORS.flatMap((color) => selectNodes(buildOpeningTree(games, color)))) {
    const playedMoves = [
      ...(entries.get(node.id)?.playedMoves ?? []),
      ...node.edges.map(({ move }) => move),
    ];
    entries.set(node.id, { position: resolvePosition(node), playedMoves });
  }
  return [...entries.values()];
}

function writeEntry(writer, { position, playedMoves }, masterMoves) {
  const keptMoves = masterMoves
    .map((counts) => ({ ...counts, move: parseSan(position.board, counts.san) }))
    .filter(({ move }, index) => index < POPULAR_MOVE_COUNT || playedMoves.includes(move));
  writer.writeInt32(toBookKey(position.id));
  writer.writeVarint(masterMoves.reduce((sum, { games }) => sum + games, 0));
  writer.writeUint8(keptMoves.length);
  for (const { move, games, white, draw, avgRating } of keptMoves) {
    writer.writeUint16(move);
    writer.writeVarint(games);
    writer.writeUint8(white);
    writer.writeUint8(draw);
    writer.writeUint16(avgRating ?? 0);
  }
}

/** `games` are player games, and `masters` is the master database's reader. */
export async function encodeMasterBook(games, masters, yieldIfBusy) {
  const entries = selectPositions(games);
  const moveLists = await masters.countMoves(
    entries.map(({ position }) => formatFenKey(position.board)),
    yieldIfBusy,
  );
  const writer = new ByteWriter();
  entries.forEach((entry, index) => {
    if (moveLists[index].length > 0) writeEntry(writer, entry, moveLists[index]);
  });
  return writer.toBytes();
}

function readMove(reader) {
  const move = reader.readUint16();
  const games = reader.readVarint();
  const white = reader.readUint8();
  const draw = reader.readUint8();
  const avgRating = reader.readUint16() || null;
  return { move, games, white, draw, black: 100 - white - draw, avgRating };
}

/** `getStatistics(positionId)` returns `{ games, moves }` or null. A move has the explorer's counts. */
export function decodeMasterBook(bytes) {
  const statisticsByKey = new Map();
  for (const reader = new ByteReader(bytes); reader.hasMore();) {
    const key = reader.readInt32();
    const games = reader.readVarint();
    const moves = Array.from({ length: reader.readUint8() }, () => readMove(reader));
    statisticsByKey.set(key, { games, moves });
  }
  return { getStatistics: (positionId) => statisticsByKey.get(toBookKey(positionId)) ?? null };
}
