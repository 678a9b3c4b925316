const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT_FILES = [
  'index.ts',
  '{app,components,constants,hooks,models,services,stores}/**/*.{ts,tsx}',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Returns a config that forbids `files` to import from the top-level `directories`. */
function forbidImports(files, directories, extraPatterns = []) {
  const names = [...directories, 'dev', 'test', 'e2e', 'benchmarks'].join('|');
  const layerPattern = {
    regex: `^(@/|\\./|(\\.\\./)+)(${names})/`,
    message: 'Imports point one way: app → components, hooks → stores, services → models.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, ...extraPatterns] }] },
  };
}

const missingInHermes = { message: 'Hermes does not implement this.' };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'services/api/generated/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  forbidImports(PRODUCT_FILES, []),
  forbidImports(['{components,hooks}/**'], ['app']),
  forbidImports(['{stores,services,constants}/**'], ['app', 'components', 'hooks']),
  forbidImports(
    ['models/**'],
    ['app', 'components', 'hooks', 'stores'],
    [
      { regex: '^@/services/(?!api/generated/)', message: 'Models do no I/O.' },
      { regex: '^(react|expo)', message: 'Models are plain TypeScript.' },
    ],
  ),
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', ...missingInHermes }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingInHermes },
        { object: 'Object', property: 'groupBy', ...missingInHermes },
        { object: 'Map', property: 'groupBy', ...missingInHermes },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, ...missingInHermes }),
        ),
        { property: 'formatToParts', message: 'Hermes implements this on Android only.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          // JSX drops white space only when it contains a line break.
          selector:
            'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone draws a string only inside <Text>.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator|ScrollView)$/] > JSXAttribute[name.name=/^aria-/]',
          message: 'On a phone this component ignores aria-* props. Use accessibility* props.',
        },
      ],
    },
  },
]);
