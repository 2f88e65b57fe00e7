import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/*.spec.ts'];

/** Directories of mobile/src, highest layer first. A layer must not import from a higher one. */
const MOBILE_LAYERS = [
  ['app'],
  ['features'],
  ['runtime'],
  ['sync', 'db', 'api', 'design', 'i18n'],
  ['services'],
];

const layerZones = MOBILE_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `mobile/src/${directory}`),
  from: MOBILE_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `mobile/src/${directory}`),
}));

const importZones = [
  { target: 'core', from: ['mobile', 'server', 'dev'] },
  { target: 'server', from: ['mobile', 'dev'] },
  { target: 'mobile', from: ['server', 'dev'] },
  { target: 'mobile/src/design', from: ['mobile/src/db', 'mobile/src/sync', 'mobile/src/api'] },
  {
    target: 'mobile/src/!(services)/**',
    from: 'mobile/src/services/device',
    message: 'Only an entry point imports the device adapters.',
  },
  ...layerZones,
];

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const STALE_TIME_ZONE = 'Hermes caches the local time zone. Use @halflight/core/time.';
const DATE_FIELDS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes'];

const restrictedProperties = [
  { property: 'toSorted', message: MISSING_IN_HERMES },
  { property: 'formatToParts', message: MISSING_IN_HERMES },
  { property: 'formatRange', message: MISSING_IN_HERMES },
  { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
  { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
  { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
  ...[
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES })),
  ...[
    ...DATE_FIELDS.flatMap((field) => [`get${field}`, `set${field}`]),
    'getTimezoneOffset',
    'toLocaleString',
    'toLocaleDateString',
    'toLocaleTimeString',
  ].map((property) => ({ property, message: STALE_TIME_ZONE })),
];

const restrictedImports = [
  { name: 'dayjs/plugin/timezone', message: STALE_TIME_ZONE },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'react-native',
    importNames: ['Modal', 'Alert'],
    message: 'A native modal can render above the lock screen. Use Sheet or useConfirmation.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/migrations', '*/ios', '*/android', 'dev/output']),
  expoConfig,
  {
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] }, typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      // Playwright requires an object pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      // The compiler reports these, and the rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['{core,server,mobile,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['{core,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-globals': ['error', 'Temporal', 'crypto', 'Buffer', '__DEV__'],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              '.*[mM]essage',
              '.*[hH]int',
              'placeholder',
              'description',
            ],
          },
          callees: { exclude: ['t', 'format[A-Z].*', '.*\\.format[A-Z].*'] },
        },
      ],
    },
  },
);
