import { PassThrough } from 'node:stream';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { signInCodes } from '../../../backend/db/schema/accounts.js';
import { createLogger } from '../../../backend/src/lib/logger.js';
import { useTestServer } from '../../support/testServer.js';

const PASSWORD = 'first password';
const NEW_PASSWORD = 'second password';
const WRONG_CODE = '00000000';

const logLines = [];
const logStream = new PassThrough().on('data', (line) => logLines.push(String(line)));
const server = useTestServer({
  environment: { TRUSTED_PROXY_COUNT: '1' },
  logger: createLogger({ stream: logStream }),
});

function logIn(credentials, ipAddress = '192.0.2.1') {
  const headers = { 'x-forwarded-for': ipAddress };
  return server.guest.post('/auth/login', credentials, { headers });
}

async function receiveCode(email, purpose, locale) {
  await server.guest.post('/auth/codes', { email, purpose, locale });
  await server.runQueuedJobs();
  return server.inbox.findLatestCode(email);
}

async function setPassword(email, password) {
  const code = await receiveCode(email, 'set_password');
  return server.guest.post('/auth/password', { email, code, password });
}

async function collectStatuses(count, sendRequest) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return replies.map((reply) => reply.status).sort();
}

describe('passwords', () => {
  test('a registered user signs in, however the address is capitalised', async () => {
    await setPassword('ada@example.test', PASSWORD);

    const { body } = await logIn({ email: ' Ada@Example.TEST ', password: PASSWORD });

    expect(body.user).toMatchObject({ email: 'ada@example.test', tier: 'free', hasPassword: true });
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const { email } = await server.createUser({ password: PASSWORD });

    const knownReply = await logIn({ email, password: 'wrong' });
    const unknownReply = await logIn({ email: 'nobody@example.test', password: 'wrong' });

    expect(knownReply).toMatchObject({ status: 401, body: { error: 'invalid_credentials' } });
    expect(unknownReply.text).toBe(knownReply.text);
  });

  test('characters past the 72 bytes of bcrypt count', async () => {
    const { email } = await server.createUser({ password: `${'ж'.repeat(40)}1` });

    expect((await logIn({ email, password: `${'ж'.repeat(40)}2` })).status).toBe(401);
  });

  test('a password matches whether its accents are composed or not', async () => {
    const { email } = await server.createUser({ password: 'Gr\u00fcnfeld' });

    expect((await logIn({ email, password: 'Gru\u0308nfeld' })).status).toBe(200);
  });

  test("registering another person's address without its code changes nothing", async () => {
    const { email } = await server.createUser({ password: PASSWORD });
    await receiveCode(email, 'set_password');

    await server.guest.post('/auth/password', { email, code: WRONG_CODE, password: NEW_PASSWORD });

    expect((await logIn({ email, password: NEW_PASSWORD })).status).toBe(401);
    expect((await logIn({ email, password: PASSWORD })).status).toBe(200);
  });

  test('a reset keeps the account, replaces its password and ends its sessions', async () => {
    const user = await server.createUser({ password: PASSWORD });

    const { body } = await setPassword(user.email, NEW_PASSWORD);

    expect(body.user.id).toBe(user.id);
    expect((await logIn({ email: user.email, password: PASSWORD })).status).toBe(401);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('a change keeps this session and ends the others', async () => {
    const user = await server.createUser({ password: PASSWORD });
    const { body } = await logIn({ email: user.email, password: PASSWORD });

    await user.put('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

    expect((await user.get('/me')).status).toBe(200);
    expect((await server.createClient(() => body.accessToken).get('/me')).status).toBe(401);
  });

  test('a change needs the current password', async () => {
    const user = await server.createUser({ password: PASSWORD });

    const reply = await user.put('/me/password', {
      currentPassword: 'x',
      newPassword: NEW_PASSWORD,
    });

    expect(reply).toMatchObject({ status: 403, body: { error: 'wrong_password' } });
  });
});

describe('codes', () => {
  test('of simultaneous uses of a code, one signs in', async () => {
    const { email } = await server.createUser();
    const code = await receiveCode(email, 'sign_in');

    expect(await collectStatuses(3, () => logIn({ email, code }))).toEqual([200, 401, 401]);
  });

  test('a code works when typed in spaced Arabic-Indic digits', async () => {
    const { email } = await server.createUser();
    const digits = [...(await receiveCode(email, 'sign_in'))];
    const code = digits.map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' ');

    expect((await logIn({ email, code })).status).toBe(200);
  });

  test('a code expires after 15 minutes', async () => {
    const { email } = await server.createUser();
    const code = await receiveCode(email, 'sign_in');

    server.clock.advance(15 * MINUTE_MS);

    expect((await logIn({ email, code })).body.error).toBe('invalid_code');
  });

  test('five wrong attempts void a code', async () => {
    const { email } = await server.createUser();
    const code = await receiveCode(email, 'sign_in');

    await collectStatuses(5, () => logIn({ email, code: WRONG_CODE }));

    expect((await logIn({ email, code })).status).toBe(401);
  });

  test('the first code still works after a second is sent', async () => {
    const { email } = await server.createUser();
    const code = await receiveCode(email, 'sign_in');
    await receiveCode(email, 'sign_in');

    expect((await logIn({ email, code })).status).toBe(200);
  });

  test('a code does not work for another address', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const code = await receiveCode(user.email, 'sign_in');
    await receiveCode(otherUser.email, 'sign_in');

    expect((await logIn({ email: otherUser.email, code })).status).toBe(401);
  });

  test('a sign-in code does not set a password', async () => {
    const { email } = await server.createUser();
    const code = await receiveCode(email, 'sign_in');

    const reply = await server.guest.post('/auth/password', { email, code, password: PASSWORD });

    expect(reply.status).toBe(401);
  });

  test('codes are stored hashed', async () => {
    const code = await receiveCode('hashed@example.test', 'sign_in');

    expect(JSON.stringify(await server.db.select().from(signInCodes))).not.toContain(code);
  });

  test.each([
    ['de', 'Dein Rookscout-Code'],
    ['ru', 'Ваш код Rookscout'],
    ['ar', 'رمزك في Rookscout'],
  ])('mail for locale %s has the subject %s', async (locale, subject) => {
    await receiveCode(`${locale}@example.test`, 'sign_in', locale);

    expect(server.inbox.findLatestMessage(`${locale}@example.test`).subject).toBe(subject);
  });
});

describe('provider', () => {
  const logInWithClaims = async (claims) =>
    logIn({ idToken: await server.issuer.buildIdToken(claims) });

  test('a verified address signs in to the account that has it', async () => {
    const user = await server.createUser();

    const { body } = await logInWithClaims({ sub: 'verified', email: user.email });

    expect(body.user.id).toBe(user.id);
  });

  test.each([false, 'false', undefined])('email_verified %p links no account', async (claim) => {
    const { email } = await server.createUser();

    const { body } = await logInWithClaims({ sub: 'unverified', email, email_verified: claim });

    expect(body.error).toBe('provider_email_unverified');
  });

  test('an identity keeps its account when its address changes', async () => {
    const first = await logInWithClaims({ sub: 'moved', email: 'old@example.test' });

    const second = await logInWithClaims({ sub: 'moved', email: 'new@example.test' });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each([{ aud: 'another-app' }, { iss: 'another-issuer' }, { exp: 1 }, { exp: undefined }])(
    'a token with %p is refused',
    async (claims) => {
      expect((await logInWithClaims(claims)).body.error).toBe('invalid_provider_token');
    },
  );

  test("a token with another token's signature is refused", async () => {
    const [header, payload] = (await server.issuer.buildIdToken({ sub: 'first' })).split('.');
    const [, , signature] = (await server.issuer.buildIdToken({ sub: 'second' })).split('.');

    const { body } = await logIn({ idToken: [header, payload, signature].join('.') });

    expect(body.error).toBe('invalid_provider_token');
  });
});

describe('rate limits', () => {
  test('after ten wrong passwords, that client waits and the owner elsewhere does not', async () => {
    const { email } = await server.createUser({ password: PASSWORD });

    await collectStatuses(10, () => logIn({ email, password: 'wrong' }, '192.0.2.7'));

    const limitedReply = await logIn({ email, password: PASSWORD }, '192.0.2.7');
    expect(limitedReply).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect((await logIn({ email, password: PASSWORD }, '192.0.2.8')).status).toBe(200);
  });

  test('150 players behind one address can each mistype a password', async () => {
    const statuses = await collectStatuses(150, (index) =>
      logIn({ email: `guest${index}@example.test`, password: 'wrong' }, '192.0.2.9'),
    );

    expect(new Set(statuses)).toEqual(new Set([401]));
  });

  test('an address gets at most six codes an hour', async () => {
    const codeRequest = { email: 'flooded@example.test', purpose: 'sign_in' };

    const statuses = await collectStatuses(7, () => server.guest.post('/auth/codes', codeRequest));

    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429]);
  });
});

test('the log holds no address, password, code or token', async () => {
  const email = 'logged@example.test';
  const { body } = await setPassword(email, PASSWORD);
  await server.guest.post('/auth/refresh', { refreshToken: body.refreshToken });
  await server.guest.post('/auth/login', `{"password": "${PASSWORD}" malformed`);
  await server.createClient(() => body.accessToken).get('/me');

  const log = logLines.join('');
  const code = server.inbox.findLatestCode(email);
  const secrets = [email, PASSWORD, code, body.accessToken, body.refreshToken];
  expect(log).toContain('/auth/refresh');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
