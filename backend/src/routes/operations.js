import { AppError } from '@rookscout/core/contracts/errors.js';
import { z } from 'zod';
import { queryWithTimeout } from '../../db/queryWithTimeout.js';
import { buildOpenApiDocument } from '../http/openApi.js';
import { readBearerToken } from '../http/router.js';
import { areSecretsEqual } from '../lib/crypto.js';

export function createOperationsRoutes({ pool, metrics, settings }) {
  let openApiDocument;

  return [
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the server is ready and reaches its database',
      access: 'public',
      reply: z.object({ status: z.literal('ok') }),
      handler: async () => {
        await queryWithTimeout(pool, 'SELECT 1');
        return { status: 'ok' };
      },
    },
    {
      method: 'get',
      path: '/metrics',
      summary: 'Read Prometheus metrics, with METRICS_TOKEN as the bearer token',
      access: 'public',
      replyType: 'text/plain',
      handler: async ({ request, response }) => {
        if (!metrics || !areSecretsEqual(readBearerToken(request), settings.metricsToken)) {
          throw new AppError('unauthenticated', 'The bearer token is not METRICS_TOKEN');
        }
        response.type(metrics.registry.contentType).send(await metrics.registry.metrics());
      },
    },
    {
      method: 'get',
      path: '/openapi.json',
      summary: 'Read this document',
      access: 'public',
      reply: z.looseObject({ openapi: z.string() }),
      handler: ({ request }) => {
        openApiDocument ??= buildOpenApiDocument(request.app.locals.routes);
        return openApiDocument;
      },
    },
  ];
}
