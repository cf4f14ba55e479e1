const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Top to bottom: a layer imports only those below it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'walk',
  'queries',
  'stores',
  'services',
  'core',
];

const upwardImports = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1).map((above) => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: layer === 'screens' ? ['./route-types.ts'] : [],
  })),
);

const zones = [
  ...upwardImports,
  { target: './src/core', from: ['./src/i18n', './src/locales', './modules'] },
  {
    target: './src/core',
    from: './node_modules',
    except: ['./zod', './date-fns', './i18next', './minisearch'],
  },
  { target: './src', from: ['./server', './scripts', './e2e'] },
  { target: './server', from: './src', except: ['./core'] },
];

const restrictedImports = [
  {
    name: 'react-native-gesture-handler',
    allowImportNames: ['Gesture', 'GestureDetector', 'GestureHandlerRootView'],
    message: 'Its buttons do not respond under TalkBack. Use the kit in components/ui.',
  },
  { name: 'lucide-react-native', message: 'Import icons one by one; the barrel adds 2.6 MB.' },
  { name: 'date-fns', message: 'Import functions one by one, to keep the bundle small.' },
];

const kitOnly = {
  name: 'react-native',
  importNames: ['Pressable', 'Text', 'TextInput', 'StyleSheet', 'Alert'],
  message: 'Use the kit in components/ui, which requires an accessible name.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'data', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'server/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['*.{ts,tsx}', '{src,server,scripts,modules}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Our interfaces declare plain functions in method style; none uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      // Fastify tells a promise-returning hook from a callback one by `async`.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: ['src/components/ui/**', '**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...restrictedImports, kitOnly] }] },
  },
  {
    files: ['**/__tests__/**', 'e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: String.raw`:matches(Literal[value=/\.\..shared(?!-)/], TemplateElement[value.raw=/\.\..shared(?!-)/])`,
          message:
            "Use withSharedData, or Playwright's `shared` fixture, so that the test skips in a plain clone.",
        },
      ],
    },
  },
  {
    files: ['*.js', '**/*.{cjs,mjs}', 'scripts/**', 'bin/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
