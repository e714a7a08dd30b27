const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const TOOLING_IMPORTS = {
  regex: '^@fuelmark/dev|^(\\.\\./)+(dev|test|bench)/',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Import by path (date-fns/format): Metro bundles every module of a barrel.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react|expo|@?firebase|@fuelmark/)',
  message: 'domain/ is pure TypeScript, without React, Firebase or I/O.',
};
const SERVICE_LIBRARY_IMPORTS = {
  regex:
    '^(firebase/|@react-native-async-storage/|@react-native-community/netinfo|@kingstinct/|react-native-health-connect|expo-(file-system|haptics|location|notifications|sharing|image-picker|image-manipulator|document-picker))',
  message: 'Only frontend/src/services may import this library.',
};
const SERVER_SUBJECT_IMPORTS = {
  regex: '^@fuelmark/domain/(recipes|mealPlanning|workoutGeneration|flaggedAdditives|labelText)$',
  allowTypeImports: true,
  message: 'Only the server uses this subject; it would enlarge the app bundle.',
};
const UNSTYLED_COMPONENT_IMPORTS = {
  regex: '^react-native$',
  importNames: ['Alert', 'Pressable', 'Text', 'TouchableOpacity'],
  message: 'Use ConfirmSheet, Touchable or Text from components/ui.',
};

function restrictLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports point one way: screens → components → hooks → store → services → domain.',
  };
}

function restrictImports(directory, ...patterns) {
  const appPatterns = directory.startsWith('frontend') ? [SERVER_SUBJECT_IMPORTS] : [];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, BARREL_IMPORTS, ...appPatterns, ...patterns] },
      ],
    },
  };
}

// Tests run on Node, which has these. Hermes does not.
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const HERMES_MISSING_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]' },
  { selector: 'Identifier[name=/^(Temporal|structuredClone)$/]' },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
  },
];
const addHermesMessage = (restriction) => ({ ...restriction, message: 'Hermes lacks this.' });

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/emulator-state']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and they parse every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{domain,backend,frontend,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['{domain,frontend}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES.map(addHermesMessage)],
      'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX.map(addHermesMessage)],
    },
  },
  restrictImports('domain/src', PLATFORM_IMPORTS),
  restrictImports('backend', { regex: '^@fuelmark/frontend' }),
  restrictImports('frontend', SERVICE_LIBRARY_IMPORTS),
  restrictImports(
    'frontend/src/services',
    restrictLayers('screens', 'components', 'hooks', 'store'),
  ),
  restrictImports(
    'frontend/src/store',
    SERVICE_LIBRARY_IMPORTS,
    restrictLayers('screens', 'components', 'hooks'),
  ),
  restrictImports(
    'frontend/src/hooks',
    SERVICE_LIBRARY_IMPORTS,
    restrictLayers('screens', 'components'),
  ),
  restrictImports(
    'frontend/src/components',
    SERVICE_LIBRARY_IMPORTS,
    UNSTYLED_COMPONENT_IMPORTS,
    restrictLayers('screens', 'services'),
  ),
  restrictImports(
    'frontend/src/components/ui',
    SERVICE_LIBRARY_IMPORTS,
    restrictLayers('screens', 'services'),
  ),
  restrictImports(
    'frontend/src/screens',
    SERVICE_LIBRARY_IMPORTS,
    UNSTYLED_COMPONENT_IMPORTS,
    restrictLayers('services'),
  ),
  {
    files: ['test/support/jest/*.js', '**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', afterAll: 'readonly' } },
  },
]);
