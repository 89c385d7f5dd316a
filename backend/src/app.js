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
// Longer than the 60 seconds for which common load balancers keep a connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

function createApp(services) {
  const { settings, logger } = services;
  const app = express();
  app.locals.routes = createRouteTable(services);
  app.set('trust proxy', settings.trustedProxyCount);
  // The app keeps its own cache, so hashing each reply would buy nothing.
  app.set('etag', false);

  app.use(createRequestLog(services));
  app.use(helmet());
  // Any origin is safe: credentials travel as a bearer token, never as a cookie.
  app.use(cors({ exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use(compression());
  app.use(createRouter(app.locals.routes, services));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}

async function drainServer(httpServer, io) {
  // Closing ends only the connections that are idle now; the busy ones would be kept alive.
  httpServer.prependListener('request', (request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await io.close();
  clearInterval(timer);
}

/** Serves HTTP and Socket.IO. `stop` resolves once the requests in progress are answered. */
export async function startApi(services) {
  const { settings, io } = services;
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(services));
  acceptSockets(httpServer, services);
  httpServer.listen(settings.port, settings.host);
  await once(httpServer, 'listening');
  return { port: httpServer.address().port, stop: () => drainServer(httpServer, io) };
}
