const { androidProject, nodeProject } = require('./test/support/jestProjects');

/** Suites that are slow, or need servers or a browser, have their own scripts. */
const SEPARATE_SUITE_PATTERNS = ['/node_modules/', '<rootDir>/test/(e2e|servers|screenshots)/'];

module.exports = {
  passWithNoTests: false,
  maxWorkers: '100%',
  // The first test of a file includes the time to transform React Native when the cache is cold.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...SEPARATE_SUITE_PATTERNS, '<rootDir>/src/platform/'],
    },
    {
      ...androidProject,
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      testPathIgnorePatterns: SEPARATE_SUITE_PATTERNS,
    },
  ],
};
