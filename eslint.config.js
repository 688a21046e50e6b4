import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tooling = ['dev', 'test', 'bench'];

function mayNotImport(folders, ...otherPatterns) {
  const regex = `^(@afterglow/|(\\.\\./)+)(${folders.join('|')})/`;
  const message = 'See the import rules in docs/architecture.md.';
  return {
    'no-restricted-imports': ['error', { patterns: [{ regex, message }, ...otherPatterns] }],
  };
}

export default defineConfig(
  { ignores: ['**/dist', '**/.cache', 'mobile/ios', 'mobile/android', 'test/releases/*/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{core,backend,mobile}/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{mobile,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['*/test/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/*.js', 'mobile/test/native/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/src/**'],
    rules: mayNotImport(['backend', 'mobile', ...tooling], {
      regex: '^node:',
      message: 'core does no I/O.',
    }),
  },
  { files: ['backend/src/**'], rules: mayNotImport(['mobile', ...tooling]) },
  { files: ['mobile/src/**', 'mobile/index.js'], rules: mayNotImport(['backend', ...tooling]) },
);
