import { applyReceipt } from '../../../backend/src/lib/accounts/subscriptions.js';
import { runAdmin } from '../../support/runAdmin.js';
import { useTestServer } from '../../support/testServer.js';

const PERIOD_END = '2026-04-01T00:00:00.000Z';

const server = useTestServer();

beforeEach(() => server.clock.set('2026-03-14T12:00:00Z'));

function sendReceipt(user, fields) {
  const purchase = { purchaseId: user.id, status: 'active', periodEnd: PERIOD_END };
  const receipt = JSON.stringify({ ...purchase, issuedAt: server.clock.now(), ...fields });
  return user.post('/me/receipts', { receipt });
}

const readTier = async (user) => (await user.get('/me')).body.user.tier;

test.each(['active', 'past_due', 'canceled'])(
  'a subscription that is %s grants the tier until periodEnd',
  async (status) => {
    const user = await server.createUser();
    await sendReceipt(user, { status });

    server.clock.set('2026-03-31T23:59:59.999Z');
    expect(await readTier(user)).toBe('subscriber');
    server.clock.advance(1);
    expect(await readTier(user)).toBe('free');
  },
);

test('a refund ends the tier at once', async () => {
  const user = await server.createUser();
  await sendReceipt(user);

  await sendReceipt(user, { status: 'none' });

  expect(await readTier(user)).toBe('free');
});

test('an older receipt does not undo a refund', async () => {
  const user = await server.createUser();
  await sendReceipt(user, { status: 'none' });

  await sendReceipt(user, { issuedAt: '2026-03-01T00:00:00Z' });

  expect(await readTier(user)).toBe('free');
});

test('an unverifiable receipt is refused', async () => {
  const user = await server.createUser();

  const reply = await user.post('/me/receipts', { receipt: 'subscriber' });

  expect(reply.body.error).toBe('invalid_receipt');
});

test('a purchase serves one account, also when two send it at once', async () => {
  const users = [await server.createUser(), await server.createUser()];

  const replies = await Promise.all(users.map((user) => sendReceipt(user, { purchaseId: 'one' })));

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test("a deleted account's purchase can be restored to a new account", async () => {
  const [deletedUser, newUser] = [await server.createUser(), await server.createUser()];
  await sendReceipt(deletedUser);
  await deletedUser.delete('/me');

  await sendReceipt(newUser, { purchaseId: deletedUser.id });

  expect(await readTier(newUser)).toBe('subscriber');
});

test("a lapsed purchase does not shorten an operator's grant", async () => {
  const user = await server.createUser({ tier: 'subscriber' });

  await sendReceipt(user, { status: 'canceled', periodEnd: '2026-01-01T00:00:00Z' });

  expect(await readTier(user)).toBe('subscriber');
});

test('a user cannot set their own tier or role', async () => {
  const user = await server.createUser();

  const { body } = await user.patch('/me', { locale: 'de', tier: 'subscriber', role: 'organiser' });

  expect(body.user).toMatchObject({ locale: 'de', tier: 'free', role: 'player' });
});

test('a server without a receipt verifier refuses receipts', async () => {
  const services = { ...server.services, receiptVerifier: undefined };

  await expect(applyReceipt(services, await server.createUser(), '{}')).rejects.toMatchObject({
    code: 'billing_unavailable',
  });
});

test('the admin command changes the tier on a running server', async () => {
  const user = await server.createUser();
  const command = ['users', 'set-subscription', user.email, 'active', '--until', '2999-04-01'];

  await runAdmin(server.databaseUrl, command);

  expect((await user.get('/me')).body.user).toMatchObject({
    tier: 'subscriber',
    subscription: { status: 'active', periodEnd: '2999-04-01T00:00:00.000Z' },
  });
});

test('the admin command refuses an active period that has ended', async () => {
  const user = await server.createUser();
  const command = ['users', 'set-subscription', user.email, 'active', '--until', '2020-01-01'];

  expect((await runAdmin(server.databaseUrl, command)).stderr).toContain('has passed');
});
