export default {
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  // Each worker runs a server with its own pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  // The source is native ES modules, so it runs untransformed.
  transform: {},
};
