import { jest } from '@jest/globals';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { useTestServer } from '../../support/testServer.js';
import { startAccountServices } from './accountServices.js';

const CHANGE = { currentPassword: 'first password', newPassword: 'second password' };

const server = useTestServer();
let account;

beforeEach(async () => {
  const { email } = await server.createUser({ password: CHANGE.currentPassword });
  const services = await startAccountServices({
    apiUrl: server.url,
    storage: createMemoryStorage(),
  });
  account = services.account;
  await account.signIn({ email, password: CHANGE.currentPassword });

  const { request } = services.apiClient;
  jest.spyOn(services.apiClient, 'request').mockImplementationOnce(async (config) => {
    await request(config);
    throw new ApiError('offline', 'The test has dropped the reply.');
  });
  await account.changePassword(CHANGE).catch(() => {});
});

test('repeating a password change whose reply was lost succeeds', async () => {
  await expect(account.changePassword(CHANGE)).resolves.toBeUndefined();
});

test('after a lost reply, the old password cannot set a third one', async () => {
  const change = { ...CHANGE, newPassword: 'third password' };
  await expect(account.changePassword(change)).rejects.toMatchObject({ code: 'wrong_password' });
});
