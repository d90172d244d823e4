import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/**',
  'e2e/**',
  'bench/screens/**',
  'playwright.config.ts',
];
const UI_DIRECTORIES = ['app', 'components', 'hooks'];

/** For each layer, the directories that it must not import. */
const FORBIDDEN_DIRECTORIES_BY_LAYER = {
  'index.ts': [],
  'app/**': ['device'],
  'src/*.tsx': ['device'],
  'src/components/**': ['device', 'app'],
  'src/hooks/**': ['device', 'app', 'components'],
  'src/lib/**': ['device', ...UI_DIRECTORIES],
  'src/{db,api,services,constants,i18n}/**': ['device', ...UI_DIRECTORIES, 'lib'],
  'src/device/**': [...UI_DIRECTORIES, 'lib', 'db'],
  'src/domain/**': [
    'device',
    ...UI_DIRECTORIES,
    'lib',
    'db',
    'api',
    'services',
    'constants',
    'i18n',
  ],
};

const layerConfigs = Object.entries(FORBIDDEN_DIRECTORIES_BY_LAYER).map(([layer, directories]) => ({
  files: [layer],
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'date-fns', message: 'Import one function, such as date-fns/format.' },
          {
            name: 'phosphor-react-native',
            message: 'Import one icon, such as phosphor-react-native/src/icons/Gear.',
            allowTypeImports: true,
          },
        ],
        patterns: [
          {
            regex: `^(\\.\\.?/)+(src/)?(${[...directories, 'dev', 'test', 'server'].join('|')})/`,
            message: 'This import breaks the layer order in docs/architecture.md.',
          },
        ],
      },
    ],
  },
}));

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

export default defineConfig([
  globalIgnores([
    'server/',
    'src/api/generated/',
    '**/dist/',
    '**/.expo/',
    '**/android/',
    '**/ios/',
    '.data/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  ...layerConfigs,
  {
    files: ['app/**', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((property) => ({
          ...property,
          message: 'Hermes lacks it, although Node, Chromium and the types have it.',
        })),
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Use a color token from src/constants.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|fontWeight|fontFamily)$/] > Literal',
          message: 'Use a typography token from src/constants/theme.',
        },
      ],
    },
  },
]);
