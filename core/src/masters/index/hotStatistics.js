// A hot position is one that too many games share for postings, so its statistics are stored.
// A row holds each position with that exact key: its check value, then a block of facet groups.
// A group holds additive counts per move, and references to its top and newest games.
import { ByteReader, ByteWriter } from '../bytes.js';
import { getFacetBand, getMinRatingSum, isRatedBand } from '../facets.js';

/** Rating sums are stored relative to the lower bound of their band, which makes them short. */
function encodeGroup(writer, facet, { moves, topGames, recentGames }) {
  const minRatingSum = getMinRatingSum(getFacetBand(facet));
  writer.writeVarint(moves.size);
  for (const { move, white, draw, black, ratingSum } of moves.values()) {
    writer.writeUint16(move);
    writer.writeVarint(white);
    writer.writeVarint(draw);
    writer.writeVarint(black);
    writer.writeVarint(ratingSum - minRatingSum * (white + draw + black));
  }
  const otherGames = recentGames.filter(({ id }) => !topGames.some((game) => game.id === id));
  for (const { id, ratingSum, date } of [...topGames, ...otherGames]) {
    writer.writeUint24(id);
    writer.writeUint8(ratingSum - minRatingSum);
    writer.writeUint24(date);
  }
}

/** `groups` maps each facet to its PositionStatistics, whose game ids are local. */
export function encodeHotPosition(writer, checkValue, groups) {
  const positionWriter = new ByteWriter();
  const groupWriter = new ByteWriter();
  for (const [facet, statistics] of groups) {
    groupWriter.length = 0;
    encodeGroup(groupWriter, facet, statistics);
    positionWriter.writeUint16(facet);
    positionWriter.writeBlock(groupWriter.toBytes());
  }
  writer.writeInt32(checkValue);
  writer.writeBlock(positionWriter.toBytes());
}

/** Returns the encoded groups of the position, or null if it is not hot. `row` may be undefined. */
export function findHotPosition(row, checkValue) {
  if (row === undefined) return null;
  const reader = new ByteReader(row);
  while (reader.hasMore()) {
    const isMatch = reader.readInt32() === checkValue;
    const groups = reader.readBlock();
    if (isMatch) return groups;
  }
  return null;
}

function addGroupCounts(statistics, reader, band) {
  const minRatingSum = getMinRatingSum(band);
  const isRated = isRatedBand(band);
  for (let moveCount = reader.readVarint(); moveCount > 0; moveCount--) {
    const counts = statistics.getMoveCounts(reader.readUint16());
    const white = reader.readVarint();
    const draw = reader.readVarint();
    const black = reader.readVarint();
    const gameCount = white + draw + black;
    counts.white += white;
    counts.draw += draw;
    counts.black += black;
    counts.ratingSum += minRatingSum * gameCount + reader.readVarint();
    if (isRated) counts.ratedCount += gameCount;
  }
}

function rankGroupGames(statistics, reader, endOffset, band, firstId) {
  const minRatingSum = getMinRatingSum(band);
  while (reader.offset < endOffset) {
    const gameId = firstId + reader.readUint24();
    const ratingSum = minRatingSum + reader.readUint8();
    statistics.rankGame(gameId, ratingSum, reader.readUint24());
  }
}

/** Adds the groups whose facet passes `acceptsFacet` to `statistics`. */
export function addHotGroups(statistics, groups, segment, acceptsFacet) {
  const reader = new ByteReader(groups);
  while (reader.hasMore()) {
    const facet = reader.readUint16();
    const endOffset = reader.readBlockEnd();
    if (acceptsFacet(facet)) {
      addGroupCounts(statistics, reader, getFacetBand(facet));
      rankGroupGames(statistics, reader, endOffset, getFacetBand(facet), segment.firstId);
    }
    reader.offset = endOffset;
  }
}

/** Adds the move counts of all groups to `statistics`, and skips their top and newest games. */
export function addHotCounts(statistics, groups) {
  const reader = new ByteReader(groups);
  while (reader.hasMore()) {
    const band = getFacetBand(reader.readUint16());
    const endOffset = reader.readBlockEnd();
    addGroupCounts(statistics, reader, band);
    reader.offset = endOffset;
  }
}
