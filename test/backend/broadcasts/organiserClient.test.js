import { once } from 'node:events';
import { createServer } from 'node:http';
import { createOrganiserClient } from '../../../backend/src/organiser/organiserClient.js';

let proxy;

afterEach(() => proxy.close().closeAllConnections());

test.each([
  [502, '{"message":"Bad Gateway"}', 'service_unavailable', 'HTTP 502'],
  [504, '{"error":"Gateway Timeout"}', 'service_unavailable', 'HTTP 504'],
  [200, '<html>Wifi login</html>', 'service_unavailable', 'HTTP 200'],
  [413, '<html>Too large</html>', 'payload_too_large', 'allow 4 MiB'],
  [401, '{"error":"session_expired"}', 'session_expired', 'Run the command again'],
])('the reply %i %s is %s', async (status, body, code, advice) => {
  proxy = createServer((request, response) => response.writeHead(status).end(body));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const client = createOrganiserClient({ serverUrl: `http://127.0.0.1:${proxy.address().port}` });

  await expect(client.listBroadcasts()).rejects.toMatchObject({
    code,
    message: expect.stringContaining(advice),
  });
});
