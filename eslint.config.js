const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');
const noCircles = require('./lint/noCircles');

/** From the top. A folder may import from its own layer and from those below it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['state'],
  ['design', 'i18n'],
  ['data'],
  ['platform'],
  ['domain'],
];

const DEVICE = {
  group: ['expo', 'expo-*', '@react-native-async-storage/*'],
  message: 'Only src/platform touches the device.',
};
const FRAMEWORKS = {
  regex: '^(react|@?expo|i18next|sql\\.js)($|[-/])',
  message: 'The domain is pure rules.',
};
const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Text', 'Button', 'Pressable', 'TouchableOpacity', 'TextInput', 'Alert', 'Share', 'Linking'],
  message: "Use the app's own part, which has the theme, a label and a role.",
};

const folderPattern = (name) => `^(@|(\\.\\./)*\\.\\.)/${name}/`;
const REPOSITORY = { regex: folderPattern('data'), message: 'Read and write through src/state.' };

const layerRules = LAYERS.flatMap((folders, index) =>
  folders.map((folder) => {
    const above = LAYERS.slice(0, index).flat();
    const upwards = above.map((name) => ({
      regex: folderPattern(name),
      message: 'Imports run downwards only.',
    }));
    const libraries = { domain: [FRAMEWORKS], platform: [] }[folder] ?? [DEVICE];
    const storage = ['state', 'data'].includes(folder) || above.includes('data') ? [] : [REPOSITORY];
    const paths = index < 2 ? [RAW_CONTROLS] : [];
    return {
      files: [`src/${folder}/**`],
      ignores: ['**/*.test.ts'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths, patterns: [...upwards, ...storage, ...libraries] },
        ],
      },
    };
  }),
);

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
const SYNTAX = [...LITERAL_TEXT, PHYSICAL_SIDES];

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
    plugins: { local: { rules: { 'no-circles': noCircles } } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': ['error', ...SYNTAX, ...CLOCK, ...INTL],
      'local/no-circles': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  { files: ['src/platform/clock.ts'], rules: { 'no-restricted-syntax': ['error', ...SYNTAX, ...INTL] } },
  {
    files: ['src/domain/text/intl.ts', 'src/platform/weekStart.web.ts'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX, ...CLOCK] },
  },
  { files: ['**/*.test.{ts,tsx}', 'tests/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  layerRules,
);
