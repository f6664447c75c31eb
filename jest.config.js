// Date stays in this zone while the phone travels, as it does in Hermes.
process.env.TZ = 'America/Chicago';

const SCRIPTS = '\\.[jt]sx?$';

function phone(platform) {
  const { transform, transformIgnorePatterns, setupFiles, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [transformer, { caller }] = transform[SCRIPTS];
  // Jest takes these at the top level only.
  delete preset.watchPlugins;
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/phones/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    // As in Metro, the app's own code goes through React Compiler and the libraries do not.
    transform: {
      [`/node_modules/.*${SCRIPTS}`]: [transformer, { caller: { ...caller, isNodeModule: true } }],
      ...transform,
      [SCRIPTS]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    // The bottom sheet's worklets work only when Babel builds them from source, as in Metro.
    moduleNameMapper: { ...preset.moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
    setupFiles: [
      ...setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/hermesIntl.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/phones/support/setup.ts'],
  };
}

module.exports = {
  projects: [phone('ios'), phone('android')],
  maxWorkers: 2,
  testSequencer: '<rootDir>/tests/phones/support/sequencer.js',
  testTimeout: 120_000,
};
