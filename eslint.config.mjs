import securityRules from '@firebase/eslint-plugin-security-rules';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.bench.{ts,tsx}', 'benchmarks/world/**', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(benchmarks|dev|scripts|test)/|^@reefcall/dev',
  message: 'Production code does not import development code. Pass a service in from the entry point.',
};
const APP_IMPORTS = {
  regex: '^@reefcall/app|^(\\.\\./)+app/|^(@?react|@?expo)',
  message: 'Only the app imports React, Expo and app code.',
};
const SERVER_IMPORTS = {
  regex: '^@reefcall/functions|^(\\.\\./)+functions/|^firebase-(admin|functions)',
  message: 'Only functions/ imports server code. Move shared logic to core/.',
};
const CLIENT_SDK_IMPORTS = { regex: '^firebase(/|$)', message: 'Only the app uses the Firebase client SDK.' };
const REACT_IMPORTS = { regex: '^react$|^@tanstack/react-query$', message: 'api/ has no React code.' };
const QUERY_HOOK_IMPORTS = {
  regex: '^@tanstack/react-query$',
  importNames: ['useQuery', 'useQueries', 'useInfiniteQuery'],
  message: 'Use the hooks in app/src/hooks/query/, which add timeouts, offline state and the block filter.',
};

/** Imports run one way: screens → components → hooks → api and services. */
function createLayerRestriction(...higherLayers) {
  return {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})/`,
    message: `This layer does not import from ${higherLayers.join(', ')}.`,
  };
}

function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

function restrictAppImports(directory, ...patterns) {
  return restrictImports(directory, SERVER_IMPORTS, QUERY_HOOK_IMPORTS, ...patterns);
}

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.emulators/', 'screenshots/', 'test-results/']),
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    extends: [expoConfig],
    // These rules parse every imported package to repeat what the type checker reports.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    // Expo's configuration has already registered the plugin and the parser.
    extends: typescriptConfigs.strict.map(({ rules = {} }) => ({ rules })),
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: TEST_FILES,
    // A jest.mock factory is hoisted above the imports, so it has to call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('core', APP_IMPORTS, SERVER_IMPORTS, CLIENT_SDK_IMPORTS),
  restrictImports('functions', APP_IMPORTS, CLIENT_SDK_IMPORTS),
  restrictAppImports('app'),
  restrictAppImports('app/src/components', createLayerRestriction('screens')),
  restrictAppImports('app/src/hooks', createLayerRestriction('screens', 'components')),
  restrictImports('app/src/hooks/query', SERVER_IMPORTS, createLayerRestriction('screens', 'components')),
  restrictAppImports('app/src/services', createLayerRestriction('screens', 'components', 'hooks')),
  restrictAppImports('app/src/api', createLayerRestriction('screens', 'components', 'hooks'), REACT_IMPORTS),
  {
    files: ['{app,core}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  securityRules.configs['flat/recommended'],
  // Guests read the site tiles and featured destinations by design.
  { files: ['*.rules'], rules: { '@firebase/security-rules/no-open-reads': 'off' } },
);
