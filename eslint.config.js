const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** A folder imports from its own layer and the ones after it. */
const LAYERS = [
  ['root'],
  ['screens'],
  ['navigation', 'components', 'hooks', 'theme'],
  ['store', 'sync'],
  ['services', 'config'],
  ['pages', 'content'],
  ['domain'],
].map((layer) => layer.map((folder) => `mobile/src/${folder}`));

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const ONLY_IN_SERVICES = {
  regex: `^(${[
    '@?firebase',
    'expo-(file-system|print|sharing|mail-composer|sms|image-picker|image-manipulator|linking|network)',
    'react-native-view-shot',
    '@react-native-async-storage',
    '@react-native-community/datetimepicker',
  ].join('|')})(/|$)`,
  message: 'Only services/ and the entries import Firebase or a device module.',
};

const NOT_IN_PURE_CODE = {
  regex: '^@?(react|redux|expo)',
  message: 'domain/, pages/ and content/ import no React, Redux or Expo.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.cache', 'out']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and they parse every imported package.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Reducers remove records from maps keyed by id.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    // Only an interface merges into a library's declarations.
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{common,functions,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: '.', from: ['dev', 'test'], message: 'Nothing that ships imports dev/ or test/.' },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1).flat(),
              message: 'Imports run downwards through the layers.',
            })),
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry hands stand-ins in.' }],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TESTS, 'mobile/src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [ONLY_IN_SERVICES] }] },
  },
  {
    files: ['common/**/*.ts', 'mobile/src/{domain,pages,content}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [ONLY_IN_SERVICES, NOT_IN_PURE_CODE] }] },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: TESTS, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
