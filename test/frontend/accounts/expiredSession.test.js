import { createLibraries } from '../../../frontend/src/services/library/libraries.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';
import { importText } from '../../support/testLibrary.js';
import { useTestServer } from '../../support/testServer.js';
import { startAccountServices } from './accountServices.js';

const PASSWORD = 'first password';

const server = useTestServer();

test('an expired session keeps unsent edits, and the next sign-in sends them', async () => {
  const { id, email } = await server.createUser({ password: PASSWORD });
  const services = await startAccountServices({
    apiUrl: server.url,
    storage: createMemoryStorage(),
  });
  const database = openTestDatabase();
  const libraries = createLibraries({ ...services, openDatabase: () => database });
  await services.account.signIn({ email, password: PASSWORD });
  await importText(libraries.getLibrary(), '1. e4 {unsent} *');

  await server.services.sessions.endUserSessions(id);
  await expect(libraries.getSyncEngine().synchronize()).rejects.toMatchObject({ status: 401 });
  await services.account.signIn({ email, password: PASSWORD });
  await libraries.getSyncEngine().synchronize();

  const { games } = await services.apiClient.request({ url: '/sync' });
  expect(games).toMatchObject([{ pgn: expect.stringContaining('unsent') }]);
});
