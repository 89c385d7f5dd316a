import { createCursors } from '../../../backend/src/lib/cursors.js';
import { createTestClock } from '../../support/testClock.js';

const BINDING = { user: { id: 'alice' }, scope: ['players', 'carlsen'] };

function createCursorsAt(date) {
  return createCursors({ settings: { authSecret: 'secret' }, clock: createTestClock(date) });
}

const cursors = createCursorsAt('2026-03-14T23:59:59Z');
const cursor = cursors.encode(BINDING, { offset: 50 });

test('a cursor decodes to its position', () => {
  expect(cursors.decode(BINDING, cursor)).toEqual({ offset: 50 });
});

test.each([{ user: { id: 'bob' } }, { scope: ['players', 'caruana'] }])(
  'a cursor is refused for %j',
  (change) => {
    expect(() => cursors.decode({ ...BINDING, ...change }, cursor)).toThrow('was not issued');
  },
);

test('a cursor is refused on the next UTC day', () => {
  const nextDayCursors = createCursorsAt('2026-03-15T00:00:00Z');

  expect(() => nextDayCursors.decode(BINDING, cursor)).toThrow('was not issued');
});

test('a cursor with an edited position is refused', () => {
  const editedCursor = cursor.replace(/^[^.]+/, Buffer.from('{"offset":0}').toString('base64url'));

  expect(() => cursors.decode(BINDING, editedCursor)).toThrow('was not issued');
});
