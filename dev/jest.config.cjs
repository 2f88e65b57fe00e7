const path = require('node:path');

/** Published as ES modules only, so Jest must transform them. */
const ESM_PACKAGES = ['lucide-react-native', 'gifted-charts-core', 'd3-', 'internmap', 'nanoid'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = [
    'babel-jest',
    {
      configFile: require.resolve('./babel.config.cjs'),
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '..'),
    roots: ['<rootDir>/mobile/src', '<rootDir>/dev/mobile'],
    testMatch: ['**/__tests__/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.cjs'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms and loads every route.
  testTimeout: 180_000,
};
