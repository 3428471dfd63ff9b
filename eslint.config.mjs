import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale', '@expo-google-fonts/oxanium'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles the whole barrel.',
  }),
);

/** Forbids `files` to import from `directories`, by alias or by relative path. */
function forbidImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: `^(@/|\\./(?=dev/)|(\\.\\./)+)(${directories.join('|')})`,
      message: 'This import runs against the layer order.',
    },
    ...packages.map((name) => ({ regex: `^${name}`, message: 'This layer must run without React Native.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

const NON_PRODUCTION = ['dev/', 'e2e/', 'test/', 'server/'];
const UI_PACKAGES = ['react', 'expo', '@react'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', '**/*.generated.ts']),
  { ignores: ['server/**'], extends: [expoConfig] },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptConfigs.recommended],
    // tsc already checks what these import rules check, and much faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'export', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['./tsconfig.json'], tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['server/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: ['./server/tsconfig.json'] } },
  },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  // Playwright reads a fixture's dependencies from its parameter pattern, which can be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['e2e/**/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'getByText', message: 'Use getVisibleText: getByText also matches the hidden tabs.' },
      ],
    },
  },
  forbidImports(['index.ts', 'app/**'], NON_PRODUCTION),
  forbidImports(['components/**'], [...NON_PRODUCTION, 'app/', 'stores/(?!theme$)']),
  forbidImports(['stores/**'], [...NON_PRODUCTION, 'app/', 'components/']),
  forbidImports(['stores/sync/**'], [...NON_PRODUCTION, 'app/', 'components/'], UI_PACKAGES),
  forbidImports(
    ['services/**', 'constants/**', 'locales/**/*.ts'],
    [...NON_PRODUCTION, 'app/', 'components/', 'stores/'],
  ),
  forbidImports(
    ['domain/**'],
    [...NON_PRODUCTION, 'app/', 'components/', 'stores/', 'services/(?!api/types$)'],
    UI_PACKAGES,
  ),
  forbidImports(['dev/**/*.{ts,tsx}', 'test/**'], ['server/']),
  forbidImports(['server/src/**/*.ts'], ['dev/', 'test/']),
);
