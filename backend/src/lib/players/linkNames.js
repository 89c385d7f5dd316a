// Ties the names in master games to players: by FIDE id, else by a name that only one player fits.
// The outcome is the same whether the games or the rating lists were loaded first.
import { listIdentityKeys, listNamesakes } from '@rookscout/core/players/nameIdentity.js';
import { normalizeName } from '@rookscout/core/players/names.js';
import { isFideId } from '@rookscout/core/players/player.js';
import { and, arrayOverlaps, eq, getTableColumns, gt, isNotNull, sql } from 'drizzle-orm';
import { masterNames } from '../../../db/schema/masters.js';
import { playerNames, players } from '../../../db/schema/players.js';
import { lockPlayers, saveUnlistedPlayers, updateGameSummaries } from './playerWrites.js';

const BATCH_SIZE = 5000;
const PLACEHOLDER_NAME_PATTERN = /^(.{0,2}|n n|bye|unknown|anonymous)$/;
/** Games rated this far above the only namesake were played by someone who is on no list. */
const MAX_RATING_DECLINE = 600;

const hasFideId = ({ fideId }) => isFideId(String(fideId));

async function* readNameBatches(db, nameIds) {
  for (let offset = 0; offset < nameIds.length; offset += BATCH_SIZE) {
    yield db
      .select({ ...getTableColumns(masterNames), linkedPlayerId: playerNames.playerId })
      .from(masterNames)
      .leftJoin(playerNames, eq(playerNames.nameId, masterNames.id))
      .where(sql`${masterNames.id} = ANY(${sql.param(nameIds.slice(offset, offset + BATCH_SIZE))})`)
      .orderBy(masterNames.id);
  }
}

/** `links` are names with their new `playerId`. */
async function saveLinks(db, links) {
  await db.execute(sql`
    INSERT INTO player_names (name_id, player_id, identity_keys)
    SELECT * FROM json_to_recordset(${JSON.stringify(links)})
      AS link(id integer, "playerId" integer, "identityKeys" text[])
    ON CONFLICT (name_id) DO UPDATE SET player_id = excluded.player_id
    WHERE player_names.player_id IS DISTINCT FROM excluded.player_id`);
  const playerIds = links.flatMap((link) => [link.playerId, link.linkedPlayerId]).filter(Boolean);
  await updateGameSummaries(db, [...new Set(playerIds)]);
}

/** Returns the identity keys of the players that it added or renamed. */
async function linkByFideId(db, names) {
  const records = names.map((name) => ({ ...name, id: name.fideId }));
  const identityKeys = await saveUnlistedPlayers(db, records);
  await saveLinks(
    db,
    names.map((name) => ({ ...name, playerId: name.fideId })),
  );
  return identityKeys;
}

async function readPlayersByIdentityKey(db, identityKeys) {
  const playersByKey = new Map(identityKeys.map((key) => [key, []]));
  const rows = await db
    .select()
    .from(players)
    .where(sql`${players.identityKey} = ANY(${sql.param([...playersByKey.keys()])})`);
  for (const row of rows) playersByKey.get(row.identityKey).push(row);
  return playersByKey;
}

/** Returns null for a placeholder or an ambiguous name. A new player is added to `newPlayers`. */
function choosePlayerId({ id, name, gameCount, peakRating }, candidates, newPlayers) {
  const normalizedName = normalizeName(name);
  const namesakes = listNamesakes(
    name,
    candidates.filter((player) => player.id > 0),
  );
  if (namesakes.length > 1 || PLACEHOLDER_NAME_PATTERN.test(normalizedName)) return null;
  if (namesakes.length === 1 && peakRating - namesakes[0].strength <= MAX_RATING_DECLINE) {
    return namesakes[0].id;
  }
  const nameOnlyPlayer =
    candidates.find((player) => player.id < 0 && normalizeName(player.name) === normalizedName) ??
    newPlayers.get(normalizedName);
  if (nameOnlyPlayer) return nameOnlyPlayer.id;
  newPlayers.set(normalizedName, { id: -id, name, gameCount, peakRating });
  return -id;
}

async function linkByName(db, names) {
  const links = names.map((name) => ({ ...name, identityKeys: listIdentityKeys(name.name) }));
  const playersByKey = await readPlayersByIdentityKey(
    db,
    links.flatMap((link) => link.identityKeys),
  );
  const newPlayers = new Map();
  for (const link of links) {
    const candidates = link.identityKeys.flatMap((key) => playersByKey.get(key));
    link.playerId = choosePlayerId(link, candidates, newPlayers);
  }
  await saveUnlistedPlayers(db, [...newPlayers.values()]);
  await saveLinks(db, links);
}

async function listNameIds(db, condition) {
  const rows = await db.select({ nameId: playerNames.nameId }).from(playerNames).where(condition);
  return rows.map(({ nameId }) => nameId);
}

/** Links the names whose games have changed. Runs inside the transaction of a games load. */
export async function linkNames(db, nameIds) {
  await lockPlayers(db);
  const idlessNameIds = new Set();
  for await (const names of readNameBatches(db, nameIds)) {
    for (const name of names) if (!hasFideId(name)) idlessNameIds.add(name.id);
    const identityKeys = await linkByFideId(db, names.filter(hasFideId));
    if (identityKeys.length === 0) continue;
    // A new player may be the one that an older name stands for, or make that name ambiguous.
    const affectedIds = await listNameIds(
      db,
      arrayOverlaps(playerNames.identityKeys, identityKeys),
    );
    for (const nameId of affectedIds) idlessNameIds.add(nameId);
  }
  for await (const names of readNameBatches(db, [...idlessNameIds])) await linkByName(db, names);
}

/** Indexes the names in games that were loaded before `players` had the column `game_names`. */
export async function indexMissingGameNames(db) {
  const rows = await db
    .select({ id: players.id })
    .from(players)
    .where(and(gt(players.gameCount, 0), eq(players.gameNameTerms, '')));
  const playerIds = rows.map(({ id }) => id);
  for (let offset = 0; offset < playerIds.length; offset += BATCH_SIZE) {
    await updateGameSummaries(db, playerIds.slice(offset, offset + BATCH_SIZE));
  }
}

/** Decides again for every name without a FIDE id, after a rating list has changed the players. */
export async function relinkIdlessNames(db) {
  await linkNames(db, await listNameIds(db, isNotNull(playerNames.identityKeys)));
}
