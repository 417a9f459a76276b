const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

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

// The other features have no platform-specific code, so their screens run on one preset.
const ANDROID_TEST_FILES = [
  '**/src/App.test.tsx',
  '**/src/{components,device,services}/**/*.test.ts?(x)',
  '**/src/features/{auth,face}/**/*.test.ts?(x)',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'dev', 'test'].map((name) => `<rootDir>/${name}`),
    testMatch,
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
  projects: [
    createProject('ios', ['**/*.test.ts?(x)', '!**/*.android.test.tsx']),
    createProject('android', ANDROID_TEST_FILES),
  ],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first render in a file transpiles the React Native modules that it uses.
  testTimeout: 120_000,
};
