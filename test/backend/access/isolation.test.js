import { createEventTable } from '../../../backend/src/realtime/eventTable.js';
import { createRouteTable } from '../../../backend/src/routes/routeTable.js';
import {
  EVENT_NAMES,
  getRouteName,
  listEventCalls,
  listRouteCalls,
  ROUTE_NAMES,
  sendCall,
} from './calls.js';
import {
  createOwnerData,
  createPrivilegedUser,
  readOwnedRows,
  SECRET,
  useAccessTestServer,
} from './ownerData.js';

const server = useAccessTestServer();

let ownerData;
let ownedRows;

beforeAll(async () => {
  ownerData = await createOwnerData(server);
  ownedRows = await readOwnedRows(server, ownerData.owner.id);
});

async function expectOwnerUnaffected(replyText) {
  const { id, email } = ownerData.owner;
  expect([SECRET, id, email].filter((secret) => replyText.includes(secret))).toEqual([]);
  expect(await readOwnedRows(server, id)).toEqual(ownedRows);
}

test('calls.js has a call for every route', () => {
  const routeNames = createRouteTable(server.services).map(getRouteName);

  expect(ROUTE_NAMES.toSorted()).toEqual(routeNames.toSorted());
});

test('calls.js has a call for every socket event', () => {
  const eventNames = createEventTable(server.services).map(({ event }) => event);

  expect(EVENT_NAMES.toSorted()).toEqual(eventNames.toSorted());
});

test.each(ROUTE_NAMES)('%s needs a token unless it is listed as public', async (routeName) => {
  const call = listRouteCalls(ownerData)[routeName];

  const reply = await sendCall(server.guest, routeName, call);

  expect(reply.body?.error === 'unauthenticated').toBe(!call.isPublic);
});

test.each(ROUTE_NAMES)("%s neither reads nor changes another user's data", async (routeName) => {
  const call = listRouteCalls(ownerData)[routeName];

  const reply = await sendCall(await createPrivilegedUser(server), routeName, call);

  expect(reply.body?.error).toBe(call.refusal);
  await expectOwnerUnaffected(reply.text);
});

test.each(EVENT_NAMES)(
  "the event %s neither reads nor changes another user's data",
  async (event) => {
    const { payload, refusal } = listEventCalls(ownerData)[event];
    const socket = await (await createPrivilegedUser(server)).connectSocket();

    const reply = await socket.emitWithAck(event, payload);

    expect(reply.error).toBe(refusal);
    await expectOwnerUnaffected(JSON.stringify(reply));
  },
);

test('a free player is refused every route that needs a tier or a role', async () => {
  const player = await server.createUser();
  const calls = listRouteCalls(ownerData);
  const routeNames = createRouteTable(server.services)
    .filter(({ access }) => access === 'subscriber' || access === 'organiser')
    .map(getRouteName);

  const replies = await Promise.all(routeNames.map((name) => sendCall(player, name, calls[name])));

  expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([403]));
});
