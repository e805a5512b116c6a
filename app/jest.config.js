const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const onPlatform = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  // any-ascii ships only as an ES module.
  transformIgnorePatterns: transformIgnorePatterns.map(one =>
    one.replace('(?!(', '(?!(any-ascii|'),
  ),
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
