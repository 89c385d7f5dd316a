// Requests and replies of sign-in and the account. The app's forms use the same field rules.
import { z } from 'zod';
import { toLatinDigits } from '../numbers.js';
import { SUBSCRIPTION_STATUSES, TIER_LIMITS } from './tiers.js';

export const LOCALES = ['en', 'de', 'es', 'fr', 'ru', 'zh', 'ar'];
export const ROLES = ['player', 'organiser'];
export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 8;

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 256;
const MAX_TOKEN_LENGTH = 16_384;

// A pasted code can carry spaces.
const extractDigits = (text) => toLatinDigits(text).replace(/\D/g, '');

const LocaleSchema = z.enum(LOCALES);
const PasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const NewPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const TokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const EmailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const PasswordLoginSchema = z.object({ email: EmailSchema, password: PasswordSchema });

export const CodeLoginSchema = z.object({
  email: EmailSchema,
  code: z.string().overwrite(extractDigits).length(CODE_LENGTH),
  locale: LocaleSchema.default('en'),
});

const ProviderLoginSchema = z.object({ idToken: TokenSchema, locale: LocaleSchema.default('en') });

export const LoginSchema = z.union([PasswordLoginSchema, CodeLoginSchema, ProviderLoginSchema], {
  error: 'expected {email, password}, {email, code} or {idToken}',
});

export const CodeRequestSchema = z.object({
  email: EmailSchema,
  purpose: z.enum(['sign_in', 'set_password']),
  locale: LocaleSchema.default('en'),
});

export const SetPasswordSchema = CodeLoginSchema.extend({ password: NewPasswordSchema });

export const ChangePasswordSchema = z.object({
  currentPassword: PasswordSchema,
  newPassword: NewPasswordSchema,
});

export const RefreshTokenRequestSchema = z.object({ refreshToken: TokenSchema });

export const UserChangesSchema = z.object({ locale: LocaleSchema });

export const ReceiptRequestSchema = z.object({ receipt: TokenSchema });

const UserSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  tier: z.enum(Object.keys(TIER_LIMITS)),
  role: z.enum(ROLES),
  locale: LocaleSchema,
  storageUsedBytes: z.int(),
  createdAt: z.iso.datetime(),
  hasPassword: z.boolean(),
  subscription: z.object({
    status: z.enum(SUBSCRIPTION_STATUSES),
    periodEnd: z.iso.datetime().nullable(),
  }),
});

export const UserReplySchema = z.object({ user: UserSchema });

export const SessionReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: UserSchema,
});

export const ProviderReplySchema = z.object({
  provider: z.object({ name: z.string(), issuer: z.string(), clientId: z.string() }).nullable(),
});
