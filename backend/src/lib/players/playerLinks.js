// A player's accounts. A link that a user adds is private; the operator's links are public.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { MAX_LINKS_PER_PLAYER, PlayerLinkInputSchema } from '@rookscout/core/contracts/players.js';
import { isFideId } from '@rookscout/core/players/player.js';
import { parse as parseCsv } from 'csv-parse/sync';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { ensureString } from 'ensure-string';
import { playerLinks } from '../../../db/schema/players.js';
import { readSmallFile } from '../files/readSmallFile.js';
import { parseInput } from '../validation.js';

const MAX_LINKS_PER_USER = 5000;
const CSV_OPTIONS = {
  delimiter: [',', ';', '\t'],
  record_delimiter: ['\r\n', '\n', '\r'],
  info: true,
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_records_with_empty_values: true,
};

export async function listLinks(db, { userId, playerId }) {
  const isVisible = or(isNull(playerLinks.userId), eq(playerLinks.userId, userId));
  const rows = await db
    .select()
    .from(playerLinks)
    .where(and(eq(playerLinks.playerId, playerId), isVisible))
    .orderBy(playerLinks.site, playerLinks.lowerCaseHandle);
  return rows.map((row) => ({
    playerId,
    site: row.site,
    handle: row.handle,
    isPrivate: row.userId !== null,
  }));
}

export async function addPrivateLink(db, link) {
  const links = await listLinks(db, link);
  const isSameAccount = ({ site, handle }) =>
    site === link.site && handle.toLowerCase() === link.handle.toLowerCase();
  if (links.some(isSameAccount)) return;
  const userLinkCount = await db.$count(playerLinks, eq(playerLinks.userId, link.userId));
  if (links.length >= MAX_LINKS_PER_PLAYER || userLinkCount >= MAX_LINKS_PER_USER) {
    throw new AppError(
      'too_many_links',
      `The limits are ${MAX_LINKS_PER_PLAYER} links a player and ${MAX_LINKS_PER_USER} a user`,
    );
  }
  await db.insert(playerLinks).values(link).onConflictDoNothing();
}

export async function removePrivateLink(db, { userId, playerId, site, handle }) {
  await db
    .delete(playerLinks)
    .where(
      and(
        eq(playerLinks.userId, userId),
        eq(playerLinks.playerId, playerId),
        eq(playerLinks.site, site),
        eq(playerLinks.lowerCaseHandle, handle.toLowerCase()),
      ),
    );
}

function parseLinkRow({ record: [fideId, site = '', handle = '', ...extraCells], info }) {
  if (!isFideId(fideId) || extraCells.some(Boolean)) {
    throw new AppError(
      'invalid_request',
      `line ${info.lines}: expected FIDE id, site and handle, in that order`,
    );
  }
  const input = { site: site.toLowerCase().replace('.', ''), handle };
  return { playerId: fideId, ...parseInput(PlayerLinkInputSchema, input, `line ${info.lines}`) };
}

async function readCsvRows(filePath) {
  const text = ensureString(await readSmallFile(filePath));
  try {
    return parseCsv(text, CSV_OPTIONS);
  } catch (error) {
    throw new AppError('invalid_request', `${filePath}: ${error.message}`);
  }
}

/** Replaces all public links with the rows `FIDE id,site,handle` of a CSV file; returns their count. */
export async function replacePublicLinks(db, filePath) {
  const rows = await readCsvRows(filePath);
  // A title or a header may precede the first row.
  const firstIndex = rows.findIndex(({ record }) => /^\d/.test(record[0]));
  if (firstIndex < 0) {
    throw new AppError('invalid_request', `${filePath}: expected rows of FIDE id, site and handle`);
  }
  const links = rows.slice(firstIndex).map(parseLinkRow);
  await db.transaction(async (transaction) => {
    await transaction.delete(playerLinks).where(isNull(playerLinks.userId));
    await transaction.execute(sql`
      INSERT INTO player_links (player_id, site, handle)
      SELECT * FROM json_to_recordset(${JSON.stringify(links)})
        AS link("playerId" text, site text, handle text)
      ON CONFLICT DO NOTHING`);
  });
  return links.length;
}
