const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'immer',
  'react-redux',
  '@reduxjs',
  'supercluster',
  'kdbush',
  '@litertjs',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'dev', 'test'].map((name) => `<rootDir>/${name}`),
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
    transform: { '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/mockNativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file transpiles the React Native modules that it uses.
  testTimeout: 120_000,
};
