const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@?tamagui',
  '@rn-primitives',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/build'],
};

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller,
      },
    ],
  };
}

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    resolver: '<rootDir>/test/support/jestResolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: createBabelTransform(platform),
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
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
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
