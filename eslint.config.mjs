import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '**/vitest.config.ts'];

/** Each layer of the phone app may import only those after it. */
const LAYERS = [
  'app',
  'routes',
  'features',
  'components',
  'store',
  'i18n',
  'services',
  'constants',
];

const IMPORT_ZONES = [
  { target: 'domain', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
  {
    target: ['domain', 'server', 'mobile'],
    from: ['dev', 'e2e', 'bench', 'server/test', 'mobile/test'],
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `mobile/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `mobile/${above}`),
  })),
];

const forbid = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex: `^(${group.join('|')})$` }] }],
});

const COLOUR = String.raw`/#[0-9a-f]{3,8}\b|(rgb|hsl)a?\(|^(white|black|red|gr[ae]y)$/i`;
const WORDED_PROPS = '/^(label|title|subtitle|hint|text|message|action|placeholder|aria-label)$/';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{android,ios}', '**/test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: ['mobile/tsconfig.json'] } },
      'import/ignore': ['node_modules', 'dist'],
    },
    // The compiler checks these better.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommendedTypeChecked.map((config) => config.rules),
      ),
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: forbid('react.*', '@nestjs/.*', 'node:.*', ...builtinModules),
  },
  { files: ['mobile/services/**'], rules: forbid('react', 'react-redux', 'react-i18next') },
  {
    files: ['mobile/{app,routes,features,components}/**'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Name a colour from constants/colours.',
        },
        {
          selector: `:matches(JSXAttribute[name.name=${WORDED_PROPS}], Property[key.name=${WORDED_PROPS}]) > Literal[value=/[a-z]/i]`,
          message: 'Put this text in i18n/translations.',
        },
      ],
    },
  },
);
