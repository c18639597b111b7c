const esmPackages = 'd3-.*|internmap';

/** Tests of code that imports no React Native module run once, in plain Node. */
const nodeTestPatterns = [
  '<rootDir>/client/{lib,database,store,locales}/**/*.test.ts',
  '<rootDir>/{dev,tests}/**/*.test.ts',
];

/** Component, flow and device adapter tests run under both platform presets. */
const platformTestPatterns = [
  '<rootDir>/{client,dev,tests}/**/*.test.tsx',
  '<rootDir>/client/services/**/*.test.ts',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: platformTestPatterns,
    setupFiles: ['<rootDir>/tests/setup/hermes.ts', '<rootDir>/tests/setup/nativeModules.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esmPackages}|`),
    ),
  };
}

module.exports = {
  // The first render on a cold transform cache takes about 30 s.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/setup/timeZoneEnvironment.js',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: nodeTestPatterns,
      setupFiles: ['<rootDir>/tests/setup/hermes.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${esmPackages})/)`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
