function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    // lib/ and stores/ import no React Native, so Vitest runs their tests.
    testMatch: ['<rootDir>/{components,device,hooks,test}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Metro loads these from their source; the worklets plugin does not recognize their CommonJS builds.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@gorhom|'),
    ),
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...babelOptions.caller, supportsReactCompiler: true } }],
      '\\.css$': ['<rootDir>/test/support/css-transformer.js', { platform }],
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  testTimeout: 120_000,
};
