module.exports = {
  testEnvironment: 'node',
  testTimeout: 120_000,
  transform: {},
};
