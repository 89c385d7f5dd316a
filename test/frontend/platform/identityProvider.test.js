import { createNativeIdentityProvider } from '../../../frontend/src/services/native/identityProvider.js';

function signIn(authorize) {
  const provider = { issuer: 'https://id.example', clientId: 'rookscout' };
  return createNativeIdentityProvider({ authorize }).signIn(provider);
}

test("returns only the provider's ID token", async () => {
  const tokens = { idToken: 'id-token', accessToken: 'access-token' };
  expect(await signIn(async () => tokens)).toEqual({ idToken: 'id-token' });
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
])('treats "%s" as a cancellation', async (message) => {
  expect(await signIn(() => Promise.reject(new Error(message)))).toBeNull();
});

test('passes a network failure on', async () => {
  const error = new Error('(org.openid.appauth.general error -5.)');
  await expect(signIn(() => Promise.reject(error))).rejects.toBe(error);
});
