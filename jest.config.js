const ignored = ['/node_modules/', '<rootDir>/dist/', '<rootDir>/bench/peers/'];

// Jest has to compile packages that ship only as ES modules or as source. Each is the start of a name.
const ES_MODULES = [
  'uuid|content-disposition|cookie|@fastify/cookie',
  'fontkit|restructure|dfa|unicode-|fflate',
  'file-type|strtok3|token-types|@tokenizer|@borewit|uint8array-extras',
  'iconv-lite|archiver-node|is-stream|zip-stream|compress-commons|crc32-stream|supercluster|kdbush',
];
const REACT_NATIVE_SOURCES = [
  '@?react-native|@react-navigation|standard-navigation|@?expo|nativewind',
  '@reduxjs|immer|react-redux',
];
const allBut = packages => [`/node_modules/(?!${packages.join('|')})`];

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
  transformIgnorePatterns: allBut(ES_MODULES),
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
    ...allBut([...ES_MODULES, ...REACT_NATIVE_SOURCES]),
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [node, native('ios'), native('android')],
  // Enough to keep two cores busy, and few enough for PostgreSQL's connections on any machine.
  maxWorkers: 3,
  testTimeout: 60_000,
};
