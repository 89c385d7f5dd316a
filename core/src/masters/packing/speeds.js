// Decides a game's speed from its tags. docs/master-database.md states the rule.

// FIDE's limits on the base time plus 60 increments.
const MAX_BLITZ_SECONDS = 10 * 60;
const MIN_CLASSICAL_SECONDS = 60 * 60;

const TIME_CONTROL_PATTERN = /^(?:\d+\/)?(\d+)(?:\+(\d+))?(?::|$)/;
const ONLINE_PATTERN = /\bINT$|online|internet|lichess|chess\.com|chess24|playchess/i;

const NAMED_SPEEDS = [
  ['blitz', /blitz|bullet|armageddon|блиц|rel[aá]mpago/i],
  ['rapid', /r[aá]pid(?!s|\s+city)|schnellschach|рапид/i],
  ['classical', /classical|\bcorr\b|correspondence/i],
];

const KNOWN_EVENTS = [
  ['blitz', /titled (tue|arena)|\bspeed\b/i],
  ['rapid', /\bPRO (chess )?league|online olym|\bTB\b|tie-?break/i],
  ['classical', /\bTCEC\b/],
];

const matchSpeed = (table, text) => table.find(([, pattern]) => pattern.test(text))?.[0];

/** PGN prescribes seconds, but people write 90+30 or 15+10 and mean minutes. */
const isBaseInMinutes = (base, increment) => base < 15 || (base <= 120 && increment >= 10);

function classifyTimeControl(timeControl) {
  const match = TIME_CONTROL_PATTERN.exec(timeControl);
  if (!match) return undefined;
  const base = Number(match[1]);
  const increment = Number(match[2] ?? 0);
  const seconds = (isBaseInMinutes(base, increment) ? 60 * base : base) + 60 * increment;
  if (seconds <= MAX_BLITZ_SECONDS) return 'blitz';
  return seconds < MIN_CLASSICAL_SECONDS ? 'rapid' : 'classical';
}

export function classifySpeed({ TimeControl = '', EventType = '', Event = '', Site = '' }) {
  return (
    classifyTimeControl(TimeControl) ??
    matchSpeed(NAMED_SPEEDS, EventType) ??
    matchSpeed(NAMED_SPEEDS, Event) ??
    matchSpeed(KNOWN_EVENTS, Event) ??
    (ONLINE_PATTERN.test(`${Event} ${Site}`) ? 'rapid' : 'classical')
  );
}
