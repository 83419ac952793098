const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}'];

const colorRules = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]',
    message: 'Color literals belong in src/styles. Use a theme token.',
  },
];

const directionRules = [
  {
    selector:
      'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border)\\w*(Left|Right)\\w*)$/]',
    message: 'Use start and end styles, which mirror in right-to-left layouts.',
  },
  {
    selector: 'Property[key.name="textAlign"] > Literal[value=/^(left|right)$/]',
    message: 'Use the `align` prop of <Text>, which mirrors in right-to-left layouts.',
  },
];

const standInRules = [
  {
    selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
    message: 'Release code has no development or web branch. Pass a stand-in through Services.',
  },
];

const translationRules = [
  {
    selector:
      'JSXAttribute[name.name=/^(label|title|message|placeholder|accessibility(Label|Hint))$/] > Literal[value=/[a-z]/i]',
    message: 'Text that users see or hear comes from t().',
  },
];

const devImports = {
  regex: '^(\\.\\.?/)+dev(/|$)',
  message: 'Release code must not import from dev/.',
};
const axiosImports = { regex: '^axios$', message: 'Call the server through src/api.' };

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '.dev-data/',
    'test-results/',
    'bench/out/',
    'src/api/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      // tsc checks the same things, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, axiosImports] }],
      'no-restricted-syntax': [
        'error',
        ...colorRules,
        ...directionRules,
        ...standInRules,
        ...translationRules,
        {
          selector: "JSXAttribute[name.name='pointerEvents']",
          message: 'The pointerEvents prop is deprecated: set it in the style.',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-text-only',
          words: { exclude: ['[\\d\\s!-/:-@[-`{-~·•…“”–—]+'] },
        },
      ],
    },
  },
  {
    files: ['src/styles/**'],
    rules: { 'no-restricted-syntax': ['error', ...directionRules, ...standInRules] },
  },
  {
    files: ['src/api/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
]);
