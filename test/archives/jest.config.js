const { nodeProject } = require('../support/jestProjects');

module.exports = {
  ...nodeProject,
  displayName: 'archives',
  testMatch: ['<rootDir>/test/archives/*.spec.ts'],
  testTimeout: 300_000,
};
