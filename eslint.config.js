const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const MOBILE = './apps/mobile';
const TEST_FILES = ['**/*.test{,.android}.{ts,tsx}', 'apps/mobile/dev/testing/**', 'e2e/**'];
// A layer imports only from the layers after it.
const LAYERS = [
  'dev',
  'app',
  'src/application',
  'src/features',
  'src/infrastructure',
  'src/shared',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `${MOBILE}/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `${MOBILE}/${higherLayer}`),
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/*.generated.ts',
    'test-results',
    'e2e/.data',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks the same, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: `${MOBILE}/index.ts`, from: `${MOBILE}/dev` },
            { target: `${MOBILE}/src/features/**`, from: `${MOBILE}/src/features/**/*-screen.tsx` },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use shared/feedback.' },
      ],
    },
  },
  // The factory of `jest.mock` cannot use an import.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
