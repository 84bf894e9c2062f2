const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // The listed packages publish ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@legendapp|@noble|nativewind|d3-|internmap|supercluster|kdbush|flatqueue|standard-navigation))',
  ],
});

// With a cold cache, a first render also waits for Babel to transform React Native.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
