module.exports = {
  projects: ['<rootDir>/server', '<rootDir>/app'],
  testTimeout: 60_000,
};
