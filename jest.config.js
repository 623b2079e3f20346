// West of UTC and with daylight saving, so code that depends on the device's zone fails here.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGES = ['uuid', 'i18n-js', 'make-plural', 'to-words', '@noble'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@gorhom',
  '@shopify',
  'nativewind',
  'gifted-charts',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'plugins'].map((directory) => `<rootDir>/${directory}`),
  modulePathIgnorePatterns: ['/dist/'],
};
const sourceAlias = { '^~/(.*)$': '<rootDir>/src/$1' };

function createTransformIgnorePatterns(packagePrefixes) {
  return [`/node_modules/(?!${packagePrefixes.join('|')})`];
}

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    transformIgnorePatterns: [
      ...createTransformIgnorePatterns([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyStylesheet.js',
      ...sourceAlias,
      '^axios$': require.resolve('axios'),
      // Metro's entry. In the CommonJS build a worklet captures the whole react-native module.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns: createTransformIgnorePatterns(ESM_PACKAGES),
      moduleNameMapper: sourceAlias,
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
