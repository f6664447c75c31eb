const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

// Which folder may import which is in .dependency-cruiser.js.

const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Text', 'Button', 'Pressable', 'TouchableOpacity', 'TextInput', 'Alert', 'Share', 'Linking'],
  message: "Use the app's own part, which has the theme, a label and a role.",
};

const WORDS = '/[A-Za-z]/';
const WORDED =
  '/^(title|label|text|caption|placeholder|hint|error|message|aria-label|accessibilityLabel|accessibilityHint)$/';
const literalsIn = (place) =>
  ['', '> ConditionalExpression', '> LogicalExpression'].flatMap((step) => [
    `${place} ${step} > Literal[value=${WORDS}]`,
    `${place} ${step} > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
  ]);
const LITERAL_TEXT = [
  `JSXText[value=/\\S/]`,
  `JSXAttribute[name.name=${WORDED}] > Literal`,
  `JSXOpeningElement[name.name='Fact'] > JSXAttribute[name.name='name'] > Literal`,
  `Property[key.name=/^(title|label|caption|message|cancelLabel|body)$/] > Literal.value[value=${WORDS}]`,
  ...literalsIn(`JSXAttribute[name.name=${WORDED}] > JSXExpressionContainer`),
  ...literalsIn(':matches(JSXElement, JSXFragment) > JSXExpressionContainer'),
  ...literalsIn('CallExpression[callee.name=/^(showToast|confirmLoss)$/]'),
].map((selector) => ({ selector, message: 'Visible and spoken text comes from the catalogues.' }));

const PHYSICAL_SIDES = {
  selector: 'Property[key.name=/^(left|right|(margin|padding)(Left|Right))$/]',
  message: 'Use start and end, which follow the language.',
};
const CLOCK = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "MemberExpression[object.name='Date'][property.name='now']",
].map((selector) => ({ selector, message: 'Take the time from platform/clock.' }));
const INTL = [
  "MemberExpression[object.name='Intl']",
  "MemberExpression[property.name='Intl']",
  "VariableDeclarator[init.name='Intl']",
  'MemberExpression[property.name=/^(toLocale[A-Z]|localeCompare$)/]',
].map((selector) => ({
  selector,
  message: 'Use domain/text/intl, whose formatters follow the language on phones.',
}));
/** What tsconfig's `lib` has and Hermes does not. */
const NOT_IN_HERMES = [
  "MemberExpression[property.name='toSorted']",
  'Identifier[name=/^(Atomics|FinalizationRegistry|SharedArrayBuffer|WebAssembly)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this, so it would throw on a phone.' }));
const SYNTAX = [...LITERAL_TEXT, PHYSICAL_SIDES, ...NOT_IN_HERMES];

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/.scratch', 'android', 'ios', 'test-results'] },
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.strict] },
  // The compiler checks imports, and this plugin cannot follow platform twins.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': ['error', ...SYNTAX, ...CLOCK, ...INTL],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  { files: ['src/platform/clock.ts'], rules: { 'no-restricted-syntax': ['error', ...SYNTAX, ...INTL] } },
  {
    files: ['src/domain/text/intl.ts', 'src/platform/weekStart.web.ts'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX, ...CLOCK] },
  },
  { files: ['**/*.test.{ts,tsx}', 'tests/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['src/{navigation,features}/**'],
    ignores: ['**/*.test.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: [RAW_CONTROLS] }] },
  },
);
