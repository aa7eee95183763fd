const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/build'],
};

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return { '\\.[cm]?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: createBabelTransform('ios'),
    },
  ],
};
