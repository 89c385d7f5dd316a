// Player search, dossiers, linked accounts and following.
import { z } from 'zod';
import { toLatinDigits } from '../numbers.js';
import { FEDERATIONS } from '../players/federations.js';
import { NO_TITLE, TITLES } from '../players/player.js';
import { optionalParameter } from './common.js';

export const MAX_NAME_LENGTH = 100;
export const MAX_ENTRY_COUNT = 500;
export const MAX_LINKS_PER_PLAYER = 20;
export const MAX_FOLLOWED_PLAYERS = 500;

const HANDLE_PATTERNS = {
  fide: /^[1-9]\d{3,8}$/,
  lichess: /^[a-z0-9][\w-]{1,29}$/i,
  chesscom: /^[a-z0-9][\w-]{1,29}$/i,
};
const PROFILE_URL_PATTERNS = {
  fide: /fide\.com\/profile\/([^/?#]+)/i,
  lichess: /lichess\.org\/@\/([^/?#]+)/i,
  chesscom: /chess\.com\/(?:[a-z-]{2,5}\/)?member\/([^/?#]+)/i,
};

export const LINK_SITES = Object.keys(HANDLE_PATTERNS);

const NameSchema = z.string().trim().max(MAX_NAME_LENGTH);
const TitleSchema = z.enum([...TITLES, NO_TITLE]);
const RatingSchema = z.number().int().nullable();

/** See players/player.js for the kinds of id. */
export const PlayerParamsSchema = z.object({
  id: z.string().regex(/^(-?[1-9]\d{0,8}|club:[ -\uffff]{1,100})$/),
});

const PlayerSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** ISO 3166 alpha-3. */
  country: z.string().nullable(),
  /** FIDE's code. */
  federation: z.string().nullable(),
  title: TitleSchema,
  fideId: z.string().nullable(),
  birthYear: z.number().int().nullable(),
  ratings: z.object({ standard: RatingSchema, rapid: RatingSchema, blitz: RatingSchema }),
  /** Games in the master database. */
  gameCount: z.number().int(),
});

const normalizeTitle = (text) => (text.toLowerCase() === NO_TITLE ? NO_TITLE : text.toUpperCase());

/** `name` may be a FIDE id. `country` is an ISO code, else a FIDE code, else a country's name. */
export const PlayerSearchQuerySchema = z.object({
  name: optionalParameter(NameSchema),
  country: optionalParameter(NameSchema),
  federation: optionalParameter(z.string().toUpperCase().pipe(z.enum(FEDERATIONS))),
  title: optionalParameter(z.string().transform(normalizeTitle).pipe(TitleSchema)),
  cursor: optionalParameter(z.string()),
});

export const PlayerReplySchema = z.object({ player: PlayerSchema });
export const PlayerListReplySchema = z.object({ players: z.array(PlayerSchema) });
export const PlayerSearchReplySchema = PlayerListReplySchema.extend({
  nextCursor: z.string().nullable(),
});

const EntrySchema = z.object({
  name: NameSchema.min(1),
  fideId: z
    .string()
    .regex(/^\d{1,9}$/)
    .nullish(),
  federation: z.enum(FEDERATIONS).nullish(),
  rating: RatingSchema.optional(),
});

export const EntryMatchBodySchema = z.object({
  entries: z.array(EntrySchema).min(1).max(MAX_ENTRY_COUNT),
});

/** One match for each entry, with its likeliest candidate first. */
export const EntryMatchReplySchema = z.object({
  matches: z.array(z.object({ candidates: z.array(PlayerSchema), isCertain: z.boolean() })),
});

function parseLinkInput({ site, handle }) {
  const urlSite = LINK_SITES.find((name) => PROFILE_URL_PATTERNS[name].test(handle));
  return urlSite
    ? { site: urlSite, handle: PROFILE_URL_PATTERNS[urlSite].exec(handle)[1] }
    : { site, handle: toLatinDigits(handle).replace(/^@/, '') };
}

/** `handle` may also be `@handle`, or the address of a profile page, which then decides `site`. */
export const PlayerLinkInputSchema = z
  .object({ site: z.enum(LINK_SITES), handle: z.string().trim().max(200, 'invalid_handle') })
  .transform(parseLinkInput)
  .refine(({ site, handle }) => HANDLE_PATTERNS[site].test(handle), {
    path: ['handle'],
    error: 'invalid_handle',
  });

export const PlayerLinkParamsSchema = PlayerParamsSchema.extend({
  site: z.enum(LINK_SITES),
  handle: z.string().regex(/^[\w-]{1,30}$/),
});

/** A private link was added by the user, who alone sees it. The others were loaded by the operator. */
const PlayerLinkSchema = z.object({
  playerId: z.string(),
  site: z.enum(LINK_SITES),
  handle: z.string(),
  isPrivate: z.boolean(),
});

export const PlayerLinksReplySchema = z.object({ links: z.array(PlayerLinkSchema) });

/** masters/preparation/dossier.js reads and writes the fields after `links`. */
export const DossierReplySchema = z.object({
  dossier: z.object({
    player: PlayerSchema,
    links: z.array(PlayerLinkSchema),
    /** The names under which the player appears in `games`. */
    ownNameIds: z.array(z.number().int()),
    /** Name and FIDE id. */
    names: z.array(z.tuple([z.string(), z.number().nullable()])),
    /** Name and site. */
    events: z.array(z.tuple([z.string(), z.string().nullable()])),
    games: z.string(),
    masterBook: z.string(),
  }),
});
