const ES_MODULE_PACKAGES = '@shopify/|@10play/|@gorhom/|uuid';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** `*.test.tsx` files render React Native and run once per platform. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/support/setup.js',
    ],
    moduleNameMapper,
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

/** `*.test.ts` files cover code that has no React Native dependency. */
const logicProject = {
  displayName: 'logic',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
};

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the duration on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
