const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'uniwind',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  modulePathIgnorePatterns: ['/dist/'],
  moduleNameMapper: {
    '\\.(css|wav)$': '<rootDir>/dev/testing/asset-stub.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};

function createPresetProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-app-tests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`, '/node_modules/@react-native/babel-preset/'],
  };
}

module.exports = {
  // With a cold cache, the first flow test also waits for Babel to transform React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...sharedOptions, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createPresetProject('ios'),
    createPresetProject('android'),
  ],
};
