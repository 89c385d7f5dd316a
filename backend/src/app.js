import { once } from 'node:events';
import { createServer } from 'node:http';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLog } from './http/requestLog.js';
import { createRouter } from './http/router.js';
import { acceptSockets } from './realtime/acceptSockets.js';
import { createRouteTable } from './routes/routeTable.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(services) {
  const { settings, logger } = services;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  // The app keeps its own cache, so hashing each reply would buy nothing.
  app.set('etag', false);

  app.use(createRequestLog(logger));
  app.use(helmet());
  // Any origin is safe: credentials travel as a bearer token, never as a cookie.
  app.use(cors({ exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use(compression());
  app.use(createRouter(createRouteTable(services), services));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}

/** Serves HTTP and Socket.IO. `stop` resolves once the requests in progress are answered. */
export async function startApi(services) {
  const { settings, io } = services;
  const httpServer = createServer(createApp(services));
  acceptSockets(httpServer, services);
  httpServer.listen(settings.port, settings.host);
  await once(httpServer, 'listening');
  return { port: httpServer.address().port, stop: () => io.close() };
}
