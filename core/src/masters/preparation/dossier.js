// A dossier is all that the app needs about one opponent, as one JSON value (DossierReplySchema).
// The server and the offline database build it, and the app opens it, at once or days later.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { ByteReader, ByteWriter } from '../bytes.js';
import { FIELDS, readField, writeField } from '../gameHeader.js';
import { requireLabels } from '../labelReader.js';
import { decodeMasterBook, encodeMasterBook } from './masterBook.js';
import { toPlayerGames } from './playerGames.js';

/** Beyond this, only the newest games are sent. */
const MAX_DOSSIER_GAMES = 10_000;

const mapIdsToIndexes = (labelsById) =>
  new Map([...labelsById.keys()].map((id, index) => [id, index]));

/** Writes each game after the gap to the previous id. Its header then points into the dossier's lists. */
function encodeGames(packedGames, nameIndexes, eventIndexes) {
  const renumberedFields = [
    [FIELDS.whiteNameId, nameIndexes],
    [FIELDS.blackNameId, nameIndexes],
    [FIELDS.eventId, eventIndexes],
  ];
  const writer = new ByteWriter();
  packedGames.forEach((game, index) => {
    const bytes = new Uint8Array(game.bytes);
    for (const [field, indexes] of renumberedFields) {
      writeField(bytes, field, indexes.get(readField(bytes, field)));
    }
    writer.writeVarint(game.id - (packedGames[index - 1]?.id ?? 0));
    writer.writeBlock(bytes);
  });
  return writer.toBytes();
}

function decodeGames(bytes) {
  const packedGames = [];
  let id = 0;
  for (const reader = new ByteReader(bytes); reader.hasMore();) {
    id += reader.readVarint();
    packedGames.push({ id, bytes: reader.readBlock() });
  }
  return packedGames;
}

/**
 * `nameIds` are the master database's names of `player`, and `masters` is its reader.
 * `yieldIfBusy` is awaited between the positions of the master book.
 */
export async function buildDossier({ player, links, nameIds }, masters, yieldIfBusy) {
  const allGames = toPlayerGames(await masters.readGamesOfNames(nameIds), null, nameIds);
  const games = allGames.slice(0, MAX_DOSSIER_GAMES);
  const packedGames = [...games].sort((left, right) => left.id - right.id);
  const labels = await masters.readLabels(packedGames);
  for (const { bytes } of packedGames) requireLabels(bytes, labels);
  const masterBook = await encodeMasterBook(games, masters, yieldIfBusy);
  const nameIndexes = mapIdsToIndexes(labels.names);
  return {
    player,
    links,
    ownNameIds: nameIds.filter((id) => nameIndexes.has(id)).map((id) => nameIndexes.get(id)),
    names: [...labels.names.values()].map(({ name, fideId }) => [name, fideId]),
    events: [...labels.events.values()].map(({ name, site }) => [name, site]),
    games: toBase64(encodeGames(packedGames, nameIndexes, mapIdsToIndexes(labels.events))),
    masterBook: toBase64(masterBook),
  };
}

/** Returns `{ games, masterBook }`, with player games newest first. */
export function openDossier({ ownNameIds, names, events, games, masterBook }) {
  const labels = {
    names: new Map(names.map(([name, fideId], id) => [id, { name, fideId }])),
    events: new Map(events.map(([name, site], id) => [id, { name, site }])),
  };
  const packedGames = decodeGames(fromBase64(games));
  for (const { bytes } of packedGames) requireLabels(bytes, labels);
  return {
    games: toPlayerGames(packedGames, labels, ownNameIds),
    masterBook: decodeMasterBook(fromBase64(masterBook)),
  };
}

export function createEmptyDossier(player) {
  return { player, links: [], ownNameIds: [], names: [], events: [], games: '', masterBook: '' };
}
