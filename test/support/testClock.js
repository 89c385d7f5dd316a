/** A clock that stands still until a test moves it. */
export function createTestClock(start = '2026-03-14T12:00:00Z') {
  let currentMs = new Date(start).getTime();
  return {
    now: () => new Date(currentMs),
    set(date) {
      currentMs = new Date(date).getTime();
    },
    advance(milliseconds) {
      currentMs += milliseconds;
    },
  };
}
