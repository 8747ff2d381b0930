// lib/ and stores/ import no React Native, so Vitest runs their tests.
const TESTS_OF_BOTH_PLATFORMS = [
  '<rootDir>/{components,device,hooks}/**/*.test.{ts,tsx}',
  '<rootDir>/test/screens/routes.test.tsx',
];

// Babel would spend a quarter of its time on these, which are already plain CommonJS.
const COMPILED_MODULES = [
  '/node_modules/expo-router/build/.+\\.js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Without `engine`, Babel compiles classes and generators to ES5, which is slower and not what the phone runs.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  return {
    ...preset,
    displayName: platform,
    testMatch,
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
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('|expo|', '|expo|@gorhom|')),
      ...COMPILED_MODULES,
    ],
    transform: {
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
      '\\.css$': ['<rootDir>/test/support/css-transformer.js', { platform }],
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', [...TESTS_OF_BOTH_PLATFORMS, '<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', TESTS_OF_BOTH_PLATFORMS),
  ],
  testSequencer: '<rootDir>/test/support/sequencer.js',
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  // `npm test` runs the browser tests on the other cores.
  maxWorkers: 2,
  testTimeout: 120_000,
};
