import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import globals from 'globals';

const ROOT = import.meta.dirname;
const APP = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];
const SHIPPED = [...APP, 'functions/**/*.js'];
const HEX_COLOUR = '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b/i';

const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const firebase = { regex: '^@?firebase', message: 'Only src/data and functions/src use Firebase.' };
const nodeOnly = { regex: '^node:', message: 'This code runs on phones.' };
const react = { regex: '^@?(react|expo)\\b', message: 'Shared code also runs on the server.' };
const allIcons = { regex: '^@expo/vector-icons$', message: 'Import Ionicons alone.' };
const transitions = {
  regex: '^react$',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList mutates its state while rendering, so a discarded transition crashes it.',
};

// Expo's preset declares every browser global, which would let a stray `name` or `window` pass.
const ON_A_PHONE =
  /^((set|clear)(Timeout|Interval)|(request|cancel)(AnimationFrame|IdleCallback)|queueMicrotask|console|fetch|performance|structuredClone|URL(SearchParams)?|Abort(Controller|Signal)|Text(En|De)coder|atob|btoa)$/;
const phoneGlobals = Object.fromEntries(
  Object.keys(globals.browser).map((name) => [name, ON_A_PHONE.test(name) ? 'readonly' : 'off']),
);
const missingFromHermes = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
].map((property) => ({
  object: 'Intl',
  property,
  message: "A phone's JavaScript engine lacks it.",
}));

const slowOnHermes = {
  property: 'localeCompare',
  message: 'Hermes constructs a collator for each call. Use compareText.',
};

const wrappedReactNativeApis = {
  regex: '^react-native$',
  importNames: [
    'AccessibilityInfo',
    'Alert',
    'BackHandler',
    'KeyboardAvoidingView',
    'Modal',
    'SafeAreaView',
    'Switch',
    'TextInput',
  ],
  message: 'Use its counterpart in src/components, which handles the differences between phones.',
};

const WEB_ONLY_ROLE =
  '/^(blockquote|caption|code|generic|gridcell|label|listbox|menuitem.+|paragraph|search|textbox)$/';

// Each of these works in a browser and fails on a phone.
const webOnlySyntax = [
  {
    selector: `JSXAttribute[name.name='role'] Literal[value=${WEB_ONLY_ROLE}]`,
    message: 'React Native rejects this role.',
  },
  {
    selector: "JSXAttribute[name.name='aria-live']",
    message: 'iOS has no live regions. Use useAnnouncement.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
    message: 'This native component ignores aria props. Use the accessibility props.',
  },
  {
    selector:
      "JSXExpressionContainer > LogicalExpression[operator='&&']:matches([left.name=/^(count|.+Count)$/], [left.property.name=/^(length|size|count|.+Count)$/])",
    message: 'A count of 0 would render outside a Text. Compare it with 0.',
  },
];

const layerZones = [
  {
    target: ['index.js', 'App.jsx', 'src', 'functions'],
    from: ['dev', 'test', 'bench'],
    message: 'Nothing that ships may depend on dev tooling or tests.',
  },
  { target: 'src', from: 'functions/src', message: 'The app may use only functions/shared.' },
  { target: 'functions', from: 'src', message: 'The server is deployed without the app.' },
  { target: 'functions/shared', from: 'functions/src', message: 'Shared code stands alone.' },
  {
    target: ['src/components', 'src/data', 'src/device', 'src/store', 'src/theme'],
    from: ['src/features', 'src/navigation'],
    message: 'Features build on these layers, not the other way round.',
  },
];

const features = readdirSync(`${ROOT}/src/features`).map((name) => `src/features/${name}`);
const featureZones = features.flatMap((feature) => [
  {
    target: features.filter((other) => other !== feature),
    from: feature,
    except: ['./index.js'],
    message: 'Import another feature through its index.js, and open its screens by route name.',
  },
  {
    target: ['App.jsx', 'src/navigation'],
    from: feature,
    except: ['./index.js', './routes.js'],
    message: "The shell imports only a feature's index.js and routes.js.",
  },
]);

export default defineConfig([
  globalIgnores(['**/.cache', '**/.expo', '**/dist', 'android', 'ios', 'reports']),
  expo,
  prettier,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    // Parsing packages to list their exports would be most of the linter's work.
    settings: { 'import/ignore': ['node_modules/(?!@lapel/)'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/default': 'error',
      'import/named': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', '{functions,dev/functions,plugins,test}/**/*.{js,jsx}'],
    ignores: ['functions/shared/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright's fixtures call a `use` that isn't React's.
    files: ['**/*.mjs', 'functions/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: ['test/{unit,screens}/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  {
    files: SHIPPED,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand it in from dev/.' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: ROOT, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: [...APP, 'functions/shared/**/*.js'],
    languageOptions: { globals: phoneGlobals },
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes, slowOnHermes] },
  },
  { files: APP, rules: banImports(firebase, nodeOnly, allIcons, transitions) },
  {
    files: ['src/features/**/*.{js,jsx}'],
    rules: banImports(firebase, nodeOnly, allIcons, transitions, wrappedReactNativeApis),
  },
  { files: ['index.js', 'src/data/**/*.{js,jsx}'], rules: banImports(nodeOnly) },
  { files: ['functions/shared/**/*.js'], rules: banImports(firebase, nodeOnly, react) },
  {
    files: APP,
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${HEX_COLOUR}], TemplateElement[value.raw=${HEX_COLOUR}]`,
          message: 'Colours live in src/theme.',
        },
        ...webOnlySyntax,
      ],
    },
  },
]);
