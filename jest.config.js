module.exports = {
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.(tsx?|js)$': [
      '@swc/jest',
      {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
    ],
  },
  // These come only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(n2words|p-limit|p-timeout|yocto-queue)/)',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(backend|dev|documents|domain|i18n|test)/(.*)$': '<rootDir>/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  globalSetup: '<rootDir>/test/support/prerequisites.ts',
  setupFiles: ['<rootDir>/test/support/seed.ts'],
  testTimeout: 60_000,
};
