import { UserReplySchema } from '@rookscout/core/contracts/accounts.js';
import { QuotaReplySchema } from '@rookscout/core/contracts/quota.js';

export function createAccountRoutes({ quotas }) {
  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Read the signed-in user',
      access: 'user',
      reply: UserReplySchema,
      handler: ({ user: { sessionId, ...user } }) => ({ user }),
    },
    {
      method: 'get',
      path: '/quota',
      summary: "Read today's counters and limits",
      access: 'user',
      reply: QuotaReplySchema,
      handler: async ({ user }) => ({ quota: await quotas.getQuota(user) }),
    },
  ];
}
