const { nodeProject } = require('../support/jestProjects');

module.exports = {
  ...nodeProject,
  displayName: 'servers',
  testMatch: ['<rootDir>/test/servers/*.test.ts'],
  testTimeout: 120_000,
};
