const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Rules, stores and the server: plain TypeScript on Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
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

/** Screens, rendered with the React Native modules of `platform`. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    setupFiles: ['<rootDir>/test/app/setup.tsx'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.(pmtiles|pbf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    // Under the React Native export condition, axios uses an XMLHttpRequest that Jest lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(d3-|internmap|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // A first render transforms the whole app when Jest's cache is cold.
  testTimeout: 120_000,
};
