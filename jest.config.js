const ignored = ['/node_modules/', '<rootDir>/dist/', '<rootDir>/bench/peers/'];

/** Rules, the server and the offline core: plain TypeScript on Node. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: [...ignored, '<rootDir>/src/device/native/'],
  modulePathIgnorePatterns: ignored.slice(1),
  transform: {
    '\\.m?[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}],
  },
  // Jest cannot load packages that ship only as ES modules without this.
  transformIgnorePatterns: [
    '/node_modules/(?!(uuid|fontkit|restructure|dfa|unicode-properties|unicode-trie|content-disposition|cookie|@fastify/cookie|file-type|strtok3|token-types|@tokenizer|@borewit|uint8array-extras)/)',
  ],
};

/** Screens and native adapters, with React Native's mocks for one platform. */
const native = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '<rootDir>/src/device/native/**/*.test.ts'],
  testPathIgnorePatterns: ignored,
  modulePathIgnorePatterns: ignored.slice(1),
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/testing/native-setup.js',
  ],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@react-navigation|@?expo|@reduxjs|immer|nativewind|react-redux|standard-navigation|fontkit|restructure|dfa|unicode-|fflate|uuid))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [node, native('ios'), native('android')],
  testTimeout: 60_000,
};
