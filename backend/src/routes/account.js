import {
  ChangePasswordSchema,
  ReceiptRequestSchema,
  UserChangesSchema,
  UserReplySchema,
} from '@rookscout/core/contracts/accounts.js';
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';
import { QuotaReplySchema } from '@rookscout/core/contracts/quota.js';
import { applyReceipt } from '../lib/accounts/subscriptions.js';

export function createAccountRoutes(services) {
  const { accounts, quotas } = services;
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
      method: 'patch',
      path: '/me',
      summary: "Change the user's language",
      access: 'user',
      body: UserChangesSchema,
      reply: UserReplySchema,
      handler: async ({ user, body }) => ({ user: await accounts.changeProfile(user, body) }),
    },
    {
      method: 'delete',
      path: '/me',
      summary: 'Delete the account and all of its data',
      access: 'user',
      reply: EmptyReplySchema,
      handler: ({ user }) => accounts.deleteAccount(user),
    },
    {
      method: 'put',
      path: '/me/password',
      summary: 'Change the password, and end the other sessions',
      access: 'user',
      body: ChangePasswordSchema,
      reply: EmptyReplySchema,
      handler: ({ user, body, request }) => accounts.changePassword(user, body, request.ip),
    },
    {
      method: 'post',
      path: '/me/receipts',
      summary: "Update the subscription from a store's receipt",
      access: 'user',
      rateLimit: { points: 60, durationSeconds: 600 },
      body: ReceiptRequestSchema,
      reply: UserReplySchema,
      handler: async ({ user, body }) => ({
        user: await applyReceipt(services, user, body.receipt),
      }),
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
