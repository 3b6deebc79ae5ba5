const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(dev/)?(functions/)?(build|dist)/'];

/** Packages published as ES modules or with untranspiled syntax. */
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@gorhom',
];

function createNodeProject(name, setupFilesAfterEnv = []) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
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
    moduleNameMapper,
    modulePathIgnorePatterns,
    setupFilesAfterEnv,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupNativeMocks.ts',
      '<rootDir>/test/support/setupScreenTests.ts',
    ],
  };
}

const emulatorSetup = ['<rootDir>/test/support/setupEmulators.ts'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules', emulatorSetup),
    createNodeProject('functions', emulatorSetup),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
