import { z } from 'zod';

export function createOperationsRoutes({ pool }) {
  return [
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the server is ready and reaches its database',
      access: 'public',
      reply: z.object({ status: z.literal('ok') }),
      handler: async () => {
        await pool.query('SELECT 1');
        return { status: 'ok' };
      },
    },
  ];
}
