import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const ITERATOR_SOURCE = '/^(entries|keys|matchAll|values)$/';
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';
const ASYNC_CALLBACK = ':matches(:function[async=true], Property[key.name="onSuccess"])';
const SCREEN_ROUTER_MESSAGE = 'The user may have left the screen by now. Use useScreenRouter.';

export default defineConfig(
  globalIgnores(['**/{dist,out,.next,.expo,.data}/', '**/*.generated.*', '**/*-env.d.ts']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['server/src/commands/**'], rules: { 'no-console': 'off' } },
  {
    files: ['{client,operator-dashboard}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{client,contracts}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Copy the array and call sort.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks it.',
        },
        { object: 'crypto', message: 'Hermes lacks it. Use expo-crypto.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'RegExp', property: 'escape', message: 'Hermes lacks it.' },
        { object: 'Iterator', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression[callee.property.name=${ITERATOR_SOURCE}][callee.object.name!="Object"]`,
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
        },
        {
          selector: 'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
          message: 'Hermes lacks the v flag. Use u.',
        },
        {
          selector: `${ASYNC_CALLBACK} MemberExpression[object.name="router"]`,
          message: SCREEN_ROUTER_MESSAGE,
        },
        {
          selector: `${ASYNC_CALLBACK} Identifier[name="goBack"]:not(MemberExpression > .property)`,
          message: SCREEN_ROUTER_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['{client,operator-dashboard}/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'The API runs on the test clock. Use getTestNow.',
        },
      ],
    },
  },
  {
    // Metro, Babel and Jest load their configuration and mock factories as CommonJS.
    files: ['client/**/*.js', 'client/test/**', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
