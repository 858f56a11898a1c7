jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Only Metro and Vite compile Tailwind's styles.
jest.mock('../../global.css', () => ({}));
