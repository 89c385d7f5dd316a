export default {
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  // The source is native ES modules, so it runs untransformed.
  transform: {},
};
