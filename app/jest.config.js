const onPlatform = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
