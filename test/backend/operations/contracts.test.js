import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createRouteTable } from '../../../backend/src/routes/routeTable.js';
import { startMemoryServer } from '../../support/memoryServer.js';
import { createTestClient } from '../../support/testClient.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('the OpenAPI document', () => {
  const readPaths = async () => (await server.guest.get('/openapi.json')).body.paths;

  test('has a summary of every route', async () => {
    const operations = Object.values(await readPaths()).flatMap(Object.values);

    expect(operations.filter(({ summary }) => summary)).toHaveLength(
      createRouteTable(server.services).length,
    );
  });

  test('takes parameters from the contracts', async () => {
    const { parameters } = (await readPaths())['/explorer'].get;

    expect(parameters.slice(0, 2)).toMatchObject([
      { name: 'fen', in: 'query', required: true, schema: { type: 'string' } },
      { name: 'minRating', in: 'query', required: false, schema: { multipleOf: 100 } },
    ]);
  });

  test('has no reference that points inside a single contract', async () => {
    expect(JSON.stringify(await readPaths())).not.toMatch(/"\$ref":"#(?!\/components)/);
  });
});

describe('the in-memory server', () => {
  let memoryServer;

  beforeAll(async () => {
    memoryServer = await startMemoryServer();
  });

  afterAll(() => memoryServer.close());

  test('declares the contracts of the real routes', () => {
    const realRoutes = createRouteTable(server.services);
    const fields = ['method', 'path', 'access', 'params', 'query', 'body', 'reply'];
    const hasRealRoute = (route) =>
      realRoutes.some((realRoute) => fields.every((field) => realRoute[field] === route[field]));

    expect(
      memoryServer.routes.filter((route) => !hasRealRoute(route)).map(({ path }) => path),
    ).toEqual([]);
  });

  test('answers the explorer with its fixed record', async () => {
    memoryServer.state.accessTokens.add('token');
    const client = createTestClient({
      baseUrl: memoryServer.url,
      routes: [],
      getAccessToken: () => 'token',
    });

    const { body } = await client.get('/explorer', { query: { fen: START_FEN } });

    expect(body.moves).toEqual([
      { san: 'e4', uci: 'e2e4', games: 1200, white: 40, draw: 32, black: 28, avgRating: 2450 },
    ]);
  });
});
