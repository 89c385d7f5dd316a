// Requests and replies of sign-in and the account. The app's forms use the same field rules.
import { z } from 'zod';
import { SUBSCRIPTION_STATUSES, TIER_LIMITS } from './tiers.js';

export const LOCALES = ['en', 'de', 'es', 'fr', 'ru', 'zh', 'ar'];
export const ROLES = ['player', 'organiser'];

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 256;

export const EmailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const PasswordLoginSchema = z.object({
  email: EmailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const RefreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const SubscriptionSchema = z.object({
  status: z.enum(SUBSCRIPTION_STATUSES),
  periodEnd: z.iso.datetime().nullable(),
});

export const UserSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  tier: z.enum(Object.keys(TIER_LIMITS)),
  role: z.enum(ROLES),
  locale: z.enum(LOCALES),
  storageUsedBytes: z.int(),
  createdAt: z.iso.datetime(),
  hasPassword: z.boolean(),
  subscription: SubscriptionSchema,
});

export const UserReplySchema = z.object({ user: UserSchema });

export const SessionReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: UserSchema,
});
