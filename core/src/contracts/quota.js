import { z } from 'zod';

/** The Quota field that counts each kind of daily limit. */
export const QUOTA_COUNT_FIELDS = {
  search: 'searchCount',
  prep: 'prepCount',
  dbQuery: 'dbQueryCount',
};

/** A counted query that is repeated with the same value in this header counts once. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const IdempotencyHeadersSchema = z.object({
  [IDEMPOTENCY_HEADER]: z.string().min(1).max(255).optional(),
});

export const QuotaReplySchema = z.object({
  quota: z.object({
    date: z.iso.date(),
    searchCount: z.int(),
    prepCount: z.int(),
    dbQueryCount: z.int(),
    limits: z.object({ search: z.int(), prep: z.int(), dbQuery: z.int() }),
    resetsAt: z.iso.datetime(),
  }),
});
