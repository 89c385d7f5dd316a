import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

const MAX_CLIENT_MESSAGE_BYTES = 64 * 1024;

/** Emits to the sockets of all API processes through PostgreSQL. Only an API accepts sockets. */
export function createSocketServer({ pool, logger }) {
  return new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error('Cannot relay a socket event', error),
    }),
    // Long polling would need sticky sessions in front of several API processes.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    serveClient: false,
  });
}
