import {
  CloudSessionReferenceSchema,
  CloudSessionReplySchema,
  CloudStartSchema,
  CloudStatusReplySchema,
  CloudStopSchema,
} from '@rookscout/core/contracts/cloud.js';

export function createCloudRoutes({ cloudEngine }) {
  return [
    {
      method: 'get',
      path: '/cloud',
      summary: "The cloud engine's rate and availability, the month's total and recent sessions",
      access: 'user',
      reply: CloudStatusReplySchema,
      handler: ({ user }) => cloudEngine.readStatus(user),
    },
    {
      method: 'post',
      path: '/cloud/start',
      summary: 'Start a cloud engine session, or return the one that is running',
      access: 'user',
      body: CloudStartSchema,
      reply: CloudSessionReplySchema,
      rateLimit: { points: 30, durationSeconds: 60 },
      handler: async ({ user, body }) => ({ session: await cloudEngine.startSession(user, body) }),
    },
    {
      method: 'post',
      path: '/cloud/stop',
      summary: 'Stop a session, by default the newest, and return its bill',
      access: 'user',
      body: CloudStopSchema,
      reply: CloudSessionReplySchema,
      handler: async ({ user, body }) => ({ session: await cloudEngine.stopSession(user, body) }),
    },
    {
      method: 'post',
      path: '/cloud/heartbeat',
      summary: 'Keep a session from ending after a minute of silence',
      access: 'user',
      body: CloudSessionReferenceSchema,
      reply: CloudSessionReplySchema,
      handler: async ({ user, body }) => ({
        session: await cloudEngine.recordHeartbeat(user, body.sessionId),
      }),
    },
  ];
}
