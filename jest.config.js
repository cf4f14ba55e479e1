const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/src/core/'],
  moduleNameMapper: {
    ...alias,
    // Jest has no XMLHttpRequest, and does not read .mjs.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // A guard against a hang. A file's first test also compiles the app, on what may be a slow machine.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/src/core'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      moduleNameMapper: alias,
    },
    phone('ios'),
    phone('android'),
  ],
};
