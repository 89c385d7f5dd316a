// The server's settings, by environment variable. Only entry points call the parsers.
// DATABASE_URL reaches the services as `settings.databaseUrl`.
import { availableParallelism, userInfo } from 'node:os';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 12;
const SECRET_HINT = 'must be a random value, for example from `openssl rand -base64 32`';
const SENDER_PATTERN = /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/;
const SENDER_HINT = 'must be the sender of sign-in codes, such as Rookscout <hello@example.org>';

const SecretSchema = z
  .string(SECRET_HINT)
  .refine(
    (secret) =>
      secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    SECRET_HINT,
  );

// What the API, the worker and the admin commands all read.
const BaseSettingsSchema = z.object({
  DATABASE_URL: z.string('must be a PostgreSQL connection URL'),
  // A worker holds two connections for notifications, and migration needs two more.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  SYZYGY_PATH: z.string().optional(),
});

const ServerSettingsSchema = BaseSettingsSchema.extend({
  AUTH_SECRET: SecretSchema,
  BCRYPT_COST: z.coerce.number().int().min(4).max(16).default(11),
  BROADCAST_DEEP_NODES: z.coerce.number().int().min(1).default(750_000),
  BROADCAST_QUICK_NODES: z.coerce.number().int().min(1).default(30_000),
  CLOUD_CURRENCY: z
    .enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code, such as EUR')
    .default('EUR'),
  CLOUD_ENGINE_HASH_MB: z.coerce.number().int().min(1).default(512),
  CLOUD_ENGINE_SLOTS: z.coerce.number().int().min(0).default(1),
  CLOUD_ENGINE_THREADS: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.max(1, availableParallelism() - 1)),
  CLOUD_MONTHLY_LIMIT_CENTS: z.coerce.number().int().min(1).max(1e9).default(2000),
  CLOUD_RATE_CENTS: z.coerce.number().int().min(1).default(5),
  ENGINE_PATH: z.string().default('stockfish'),
  HOST: z.string().optional(),
  MAIL_FROM: z.string(SENDER_HINT).trim().regex(SENDER_PATTERN, SENDER_HINT),
  METRICS_TOKEN: SecretSchema.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_ISSUER: z.url({ protocol: /^https?$/ }).optional(),
  OIDC_PROVIDER_NAME: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  TABLEBASE_PREBUILT_PIECES: z.coerce.number().int().min(3).max(4).default(4),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(4),
}).refine((settings) => !settings.OIDC_ISSUER || settings.OIDC_CLIENT_ID, {
  path: ['OIDC_CLIENT_ID'],
  error: 'is required when OIDC_ISSUER is set',
});

export class SettingsError extends Error {}

function convertToCamelCase(name) {
  return name.toLowerCase().replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

function parseSettings(schema, environment) {
  // Compose files and .env templates pass an unset variable as an empty string.
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(definedEntries));
  if (error) {
    const problems = error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new SettingsError(['Invalid settings:', ...problems].join('\n'));
  }
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [convertToCamelCase(name), value]),
  );
}

export function parseBaseSettings(environment) {
  return parseSettings(BaseSettingsSchema, environment);
}

export function parseServerSettings(environment) {
  return parseSettings(ServerSettingsSchema, environment);
}

/** The database of `npm run dev`, which admin commands also use when DATABASE_URL is unset. */
export function getDefaultDatabaseUrl(environment) {
  const username = environment.PGUSER ?? userInfo().username;
  return `postgresql://${encodeURIComponent(username)}@localhost/rookscout_dev`;
}
