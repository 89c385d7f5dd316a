// An opponent's games from the user's own files, merged with their master games.
import { PgnTokenizer } from '../../chess/pgnTokenizer.js';
import { ByteWriter } from '../bytes.js';
import { HEADER_BYTES, readHeader } from '../gameHeader.js';
import { mixInt32 } from '../hash.js';
import { HeaderEncoder, splitLabel } from '../packing/HeaderEncoder.js';
import { packGame } from '../packing/packGame.js';
import { sortNewestFirst, toPlayerGame } from './playerGames.js';

function toLabelMap(labelTable, qualifierName) {
  const entries = labelTable.labels.map(splitLabel);
  return new Map(
    entries.map(([name, qualifier], id) => [id, { name, [qualifierName]: qualifier }]),
  );
}

/** Derived from the game itself, so that it stays the same when the user's files change. */
function computeNegativeId(bytes) {
  const moveBytes = bytes.subarray(HEADER_BYTES);
  return (
    -1 - (moveBytes.reduce((hash, byte) => mixInt32(hash + byte), readHeader(bytes).date) >>> 0)
  );
}

function packGames(pgn) {
  const headerEncoder = new HeaderEncoder();
  const packedGames = [];
  for (const tokenizer = new PgnTokenizer(pgn); tokenizer.nextGame();) {
    const writer = new ByteWriter();
    if (packGame(writer, tokenizer, headerEncoder).problem) continue;
    const bytes = writer.toBytes();
    packedGames.push({ id: computeNegativeId(bytes), bytes });
  }
  const names = toLabelMap(headerEncoder.names, 'fideId');
  return { packedGames, labels: { names, events: toLabelMap(headerEncoder.events, 'site') } };
}

/** Returns the player's finished games in `pgn`, with negative ids. `isOwnName({ name, fideId })` finds the player. */
export function readImportedGames(pgn, isOwnName) {
  const { packedGames, labels } = packGames(pgn);
  const ownNameIds = [...labels.names.keys()].filter((id) => isOwnName(labels.names.get(id)));
  return packedGames
    .filter(({ bytes }) => {
      const { whiteNameId, blackNameId } = readHeader(bytes);
      return ownNameIds.includes(whiteNameId) || ownNameIds.includes(blackNameId);
    })
    .map((game) => toPlayerGame(game, labels, ownNameIds))
    .filter(({ score }) => score !== null);
}

const getFingerprint = ({ color, date, bytes }) =>
  `${color} ${date} ${String.fromCharCode.apply(null, bytes.subarray(HEADER_BYTES))}`;

/** A game that is in several files, or also in the master database, counts once. */
export function addImportedGames(masterGames, importedGames) {
  if (importedGames.length === 0) return masterGames;
  const games = [...masterGames];
  const fingerprints = new Set(masterGames.map(getFingerprint));
  for (const game of importedGames) {
    const fingerprint = getFingerprint(game);
    if (!fingerprints.has(fingerprint)) games.push(game);
    fingerprints.add(fingerprint);
  }
  return sortNewestFirst(games);
}
