const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@reduxjs|react-redux|immer|uuid|d3-|internmap';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // A file named *.android.test.tsx or *.ios.test.tsx runs under that preset alone.
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.' : '\\.ios\\.'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`, '/node_modules/@react-native/babel-preset/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phone.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
