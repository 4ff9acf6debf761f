const reactNativeConfig = require('@react-native/eslint-config/flat');

const NO_DEV_CODE = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e)/',
  message: 'Release code imports nothing from dev/, test/ or e2e/.',
};
const NO_BARREL_IMPORTS = {
  regex: '^(lodash|date-fns|date-fns-tz|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake; import the single module.',
};
const NO_NATIVE_LIBRARIES = {
  regex:
    '^(react-native-(config|date-picker|linear-gradient|localize|notify-kit|phone-number-input|share)|@react-native-(community/netinfo|documents/picker))|/phone/',
  message: 'Reach native-only libraries through PlatformServices.',
};
const NO_FRAMEWORKS = {
  regex: '^@?(react|axios|redux|typed-redux)',
  message: 'src/domain holds pure functions.',
};

const NO_STORE_ACCESS = {
  regex:
    '^react-redux$|/hooks/(?!use(Announcement|Formatter|LayoutSize|MaxFontScale|Overlay|ScrollContentStyle|Theme)$)',
  allowTypeImports: true,
  message:
    'src/components has no store access, so it uses only the hooks that this rule lists.',
};

const forbidLayers = (...layers) => ({
  regex: `^(\\./src/|(\\.\\./)+)(${layers.join('|')})/`,
  allowTypeImports: true,
  message:
    'Imports go one way: screens, then store, then api, and any of them to domain.',
});

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [NO_DEV_CODE, NO_BARREL_IMPORTS, ...patterns]},
    ],
  },
});

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = [
  {ignores: ['android/', 'build/', 'ios/', 'server/', 'src/api/schema.d.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  restrictImports(
    ['App.tsx', 'src/**'],
    NO_NATIVE_LIBRARIES,
    forbidLayers('api'),
  ),
  restrictImports(
    ['src/hooks/**'],
    NO_NATIVE_LIBRARIES,
    forbidLayers('api', 'screens', 'navigation'),
  ),
  restrictImports(
    ['src/{assets,components}/**'],
    NO_NATIVE_LIBRARIES,
    NO_STORE_ACCESS,
    forbidLayers('api', 'store', 'screens', 'navigation'),
  ),
  restrictImports(
    ['src/store/**'],
    NO_NATIVE_LIBRARIES,
    forbidLayers(...UI_LAYERS),
  ),
  restrictImports(
    ['src/{api,constants,platform,utils}/**'],
    NO_NATIVE_LIBRARIES,
    forbidLayers('store', ...UI_LAYERS),
  ),
  restrictImports(
    ['src/domain/**'],
    NO_FRAMEWORKS,
    forbidLayers('api', 'store', 'platform', 'utils', ...UI_LAYERS),
  ),
  restrictImports(
    ['src/platform/phone/**'],
    forbidLayers('api', 'store', 'screens', 'navigation'),
  ),
];
