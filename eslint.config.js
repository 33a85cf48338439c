import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const workspace = (name) => ({
  regex: `^(@zestover/${name}|(\\.\\./)+${name}/)`,
  message: `This workspace does not import ${name}/: see docs/architecture.md.`,
});
const layer = (name) => ({
  regex: `^(\\.\\./)+${name}/`,
  message: 'Calls run one way: routes, services, entities.',
});
const KIT_ONLY = [
  { regex: '^(react-native-paper|@expo/vector-icons|axios)', message: 'Screens use the kit and api/.' },
  {
    regex: '^react-native$',
    importNames: ['Text', 'TextInput', 'Button', 'Pressable', 'TouchableOpacity', 'Alert'],
    message: 'Screens use the kit in components/.',
  },
];

function forbidImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [workspace('dev'), workspace('test'), ...patterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { process: 'readonly', __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: [...TESTS, 'test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['{app,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbidImports('core/**/*.ts', workspace('app'), workspace('server'), {
    regex: '^(node:|react)',
    message: 'core is pure, and runs on phones and servers alike.',
  }),
  forbidImports('app/**/*.{ts,tsx}', workspace('server')),
  forbidImports('app/src/screens/**/*.{ts,tsx}', workspace('server'), ...KIT_ONLY),
  forbidImports('server/**/*.ts', workspace('app')),
  forbidImports('server/src/services/**/*.ts', workspace('app'), layer('routes')),
  forbidImports('server/src/routes/**/*.ts', workspace('app'), layer('entities')),
);
