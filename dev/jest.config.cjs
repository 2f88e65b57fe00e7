const path = require('node:path');

/** Published as ES modules only, so Jest must transform them. */
const ESM_PACKAGES = ['lucide-react-native', 'gifted-charts-core', 'd3-', 'internmap', 'nanoid'];

/** Calls Babel as Metro does, so that the tests run the code that ships. */
function createTransform(platform, { supportsReactCompiler }) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return [
    'babel-jest',
    {
      configFile: require.resolve('./babel.config.cjs'),
      caller: { ...caller, supportsReactCompiler },
    },
  ];
}

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '..'),
    roots: ['<rootDir>/mobile/src'],
    testMatch: ['**/__tests__/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.cjs'],
    transform: {
      '/mobile/src/.+\\.tsx?$': createTransform(platform, { supportsReactCompiler: true }),
      '\\.(mjs|[jt]sx?)$': createTransform(platform, { supportsReactCompiler: false }),
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // `npm test` runs two scripts at a time.
  maxWorkers: '50%',
  // Each test file loads its own copy of React Native. Without a limit, a worker grows to 3 GB.
  workerIdleMemoryLimit: '1.5GB',
  // The first test of a file also transforms and loads every route.
  testTimeout: 180_000,
};
