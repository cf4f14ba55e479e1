const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/src/core/'],
  moduleNameMapper: alias,
});

module.exports = {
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
