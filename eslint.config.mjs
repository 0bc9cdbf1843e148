import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const SERVER = { regex: '(^|/)server/', message: 'The app imports nothing from server/.' };
const TOOLING = {
  regex: '^(\\.\\./)+(dev|tests|e2e)/',
  message: 'src/ must not import dev or test code.',
};
const PLATFORM = {
  regex: '(^@data|\\.\\.)/platform/',
  message: 'Only an entry point imports data/platform.',
};
const UI = { regex: '^(@|(\\.\\./)+)ui/', message: 'Imports run ui → data → domain.' };
const DATA = { regex: '^(@|(\\.\\./)+)data/', message: 'Imports run ui → data → domain.' };
const FEATURES = { regex: '/features/', message: 'Only ui/app imports a feature.' };
const APP = { regex: '^(@ui/|(\\.\\./)+)app/', message: 'ui/app is the composition root.' };
const OUTSIDE_FEATURE = {
  regex: '^\\.\\./\\.\\./',
  message: 'Use an alias for modules outside this feature.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [SERVER, TOOLING, PLATFORM, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'server',
    'android',
    'ios',
    'build',
    'coverage',
    'test-results',
    '**/*.generated.ts',
  ]),
  js.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.config.js', 'tests/support/sydneyEnvironment.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['{src,dev,tests}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports('src/ui/app', []),
  restrictImports('src/ui/features', [APP, FEATURES, OUTSIDE_FEATURE]),
  restrictImports('src/ui/shared', [APP, FEATURES]),
  restrictImports('src/data', [UI]),
  restrictImports('src/domain', [UI, DATA]),
);
