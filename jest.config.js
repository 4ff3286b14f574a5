const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

/** Returns the project that runs `*.test.tsx` files under the React Native preset of `platform`. */
function createPlatformProject(platform) {
  // Without `supportsReactCompiler`, tests would run components that the compiler has not seen.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    // The bottom sheet's worklets work only when Babel compiles its source, as Metro does.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
    moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
  };
}

module.exports = {
  // With a cold cache, the first screen test waits for Babel to compile the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
