// Keeps Node's fetch: otherwise jest-expo installs expo/fetch over a stub native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const BUILD_OUTPUT = ['<rootDir>/(backend|frontend|dev)/dist', '<rootDir>/dev/emulator-state'];

const COMMON_SETUP_FILES = [
  '<rootDir>/test/support/jest/setUpFetch.js',
  '<rootDir>/test/support/jest/setUpProperties.js',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{domain,backend,dev,test/functions,test/rules}/**/*.test.ts'],
  modulePathIgnorePatterns: BUILD_OUTPUT,
  setupFilesAfterEnv: COMMON_SETUP_FILES,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

function createNativeProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignoredPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{frontend,test/app}/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: BUILD_OUTPUT,
    resolver: '<rootDir>/test/support/jest/resolveModule.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The worklets plugin does not recognize the gestures in its CommonJS build. Metro loads src.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      ...COMMON_SETUP_FILES,
      '<rootDir>/test/support/jest/setUpNativeModules.js',
      '<rootDir>/test/support/jest/setUpNetwork.js',
    ],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ignoredPackages.replace('(?!(', '(?!(firebase|@firebase|@shopify/flash-list|@gorhom|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
};
