// Authenticates sockets, and serves the events declared as `{ event, payload, handler }`.
import { convertToAppError } from '../lib/failures.js';
import { createLocalRateLimiter } from '../lib/rateLimiter.js';
import { getSessionRoom, getUserRoom } from '../lib/sockets/rooms.js';
import { parseInput } from '../lib/validation.js';
import { createEventTable } from './eventTable.js';

const REVOCATION_CHECK_INTERVAL_MS = 60_000;
const EVENT_RATE_RULE = { name: 'events per socket', points: 200, durationSeconds: 10 };

function createEventListener(socket, { payload: schema, handler }, { logger, rateLimiter }) {
  return async (...values) => {
    const acknowledge = typeof values.at(-1) === 'function' ? values.pop() : null;
    try {
      await rateLimiter.consume(socket.id);
      const payload = schema && parseInput(schema, values[0], 'payload');
      const reply = await handler({ payload, user: socket.data.user, socket });
      acknowledge?.(reply ?? {});
    } catch (error) {
      const failure = convertToAppError(error, logger);
      acknowledge?.(failure.toJSON());
    }
  };
}

export function acceptSockets(httpServer, services) {
  const { io, sessions, logger } = services;
  const declarations = createEventTable(services);
  const rateLimiter = createLocalRateLimiter(EVENT_RATE_RULE);

  io.use(async (socket, next) => {
    try {
      socket.data.user = await sessions.authenticateToken(socket.handshake.auth.token);
      next();
    } catch (error) {
      const failure = convertToAppError(error, logger);
      next(Object.assign(new Error(failure.message), { data: failure.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    const { user } = socket.data;
    socket.join([getUserRoom(user.id), getSessionRoom(user.sessionId)]);
    for (const declaration of declarations) {
      socket.on(
        declaration.event,
        createEventListener(socket, declaration, { logger, rateLimiter }),
      );
    }
  });

  const revocationTimer = setInterval(() => {
    sessions
      .disconnectRevokedSockets()
      .catch((error) => logger.error('Cannot check sockets', error));
  }, REVOCATION_CHECK_INTERVAL_MS);
  httpServer.once('close', () => clearInterval(revocationTimer));

  io.attach(httpServer);
}
