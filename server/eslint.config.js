import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TOOLING = ['dev', 'tests', 'benchmarks'];
const ABOVE_SERVICES = ['modules', 'http', 'jobs'];
const ADAPTERS = ['db', 'feed', 'push', 'mail'];

function forbidImports(directory, forbiddenDirectories) {
  const names = [...TOOLING, ...forbiddenDirectories];
  const pattern = {
    regex: `^(\\.\\./)+(${names.join('|')})/`,
    message: `${directory} must not import from ${names.join(', ')}.`,
  };
  return {
    files: [`${directory}/**/*.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['dist']),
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
    files: ['**/*.ts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['public/**/*.js'],
    languageOptions: { globals: { document: 'readonly', fetch: 'readonly' } },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  forbidImports('src', []),
  forbidImports('src/http', ['modules', 'jobs', ...ADAPTERS]),
  forbidImports('src/jobs', ['modules', 'http', ...ADAPTERS]),
  forbidImports('src/services', ABOVE_SERVICES),
  ADAPTERS.map(adapter =>
    forbidImports(`src/${adapter}`, [
      ...ABOVE_SERVICES,
      'services',
      ...ADAPTERS.filter(name => name !== adapter),
    ]),
  ),
  forbidImports('src/domain', [...ABOVE_SERVICES, 'services', ...ADAPTERS]),
);
