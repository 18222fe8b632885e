import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const untypedFiles = [
  'test/**',
  'bench/**',
  'scripts/screenshots.ts',
  'apps/mobile/test/**',
  '**/*.test.{ts,tsx}',
  '**/*.{js,cjs,mjs}',
  '*.config.ts',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'apps/mobile/{android,ios}', '**/expo-env.d.ts']),
  javascript.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['{apps/mobile,apps/web,dev/mobile,packages/client}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: untypedFiles, extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['**/*.cjs', '{apps,dev}/mobile/**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
