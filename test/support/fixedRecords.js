// What the in-memory server answers.

export const FIXED_PASSWORD = 'fixed password';

export const FIXED_USER = {
  id: '7b1f6c1e-2f0b-4d57-9a53-0c5d6c1a8e42',
  email: 'ada@example.test',
  tier: 'free',
  role: 'player',
  locale: 'en',
  storageUsedBytes: 0,
  createdAt: '2026-03-14T12:00:00.000Z',
  hasPassword: true,
  subscription: { status: 'none', periodEnd: null },
};

export const FIXED_QUOTA = {
  date: '2026-03-14',
  searchCount: 3,
  prepCount: 1,
  dbQueryCount: 12,
  limits: { search: 50, prep: 20, dbQuery: 200 },
  resetsAt: '2026-03-15T00:00:00.000Z',
};

const E4_STATISTICS = { games: 1200, white: 40, draw: 32, black: 28, avgRating: 2450 };

export const FIXED_EXPLORER_REPLY = {
  ...E4_STATISTICS,
  opening: null,
  moves: [{ san: 'e4', uci: 'e2e4', ...E4_STATISTICS }],
  topGames: [],
  recentGames: [],
  databaseGames: 1200,
  hasSampleGames: false,
};
