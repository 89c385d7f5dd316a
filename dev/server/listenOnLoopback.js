import { once } from 'node:events';
import { promisify } from 'node:util';

/** Serves an Express `app` on a free loopback port, and returns `{ url, close }`. */
export async function listenOnLoopback(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      return promisify(server.close).call(server);
    },
  };
}
