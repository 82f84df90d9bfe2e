import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const missingOnHermes = 'Hermes, the JavaScript engine on phones, does not have this.';
const forbidImports = (...group) => [
  'error',
  { patterns: [{ group, message: 'The app, the console and the server share only core.' }] },
];

export default [
  {
    ignores: ['**/dist/', '.cache/', 'data/', 'test-results/', 'app/.expo/', 'app/src/generated/'],
  },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true, node: true } },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.js', '{server,scripts,e2e,bench}/**', '{core,console}/test/**', '*/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['app/*.js', 'app/src/**', 'core/src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'WebAssembly', message: missingOnHermes }],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: missingOnHermes }),
        ),
        { object: 'Object', property: 'groupBy', message: missingOnHermes },
        { property: 'toSorted', message: missingOnHermes },
      ],
      'no-restricted-imports': forbidImports('**/server/**', '**/console/**'),
    },
  },
  {
    files: ['app/App.js', 'app/src/{screens,components,navigation}/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|hint|placeholder|text|aria-label|accessibilityLabel)$/] > Literal',
          message: 'Text that a traveller reads belongs in src/locales.',
        },
      ],
    },
  },
  {
    files: ['server/src/**', 'console/src/**'],
    rules: { 'no-restricted-imports': forbidImports('**/app/src/**') },
  },
];
