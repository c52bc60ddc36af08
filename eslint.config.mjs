import { readdirSync } from 'node:fs';
import antfu from '@antfu/eslint-config';
import reactHooks from 'eslint-plugin-react-hooks';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

// Metro would select the web builds of these libraries in the preview, so only the native adapters import them.
const NATIVE_LIBRARIES = {
  regex: '^(expo-(application|audio|battery|brightness|crypto|document-picker|file-system|haptics|keep-awake|localization|network|screen-orientation|secure-store|sharing|speech|splash-screen)|react-native-(mmkv|webview)|@react-native-community/datetimepicker)($|/)',
  allowTypeImports: true,
  message: 'Use PlatformServices.',
};
const NATIVE_ADAPTERS = { regex: '^@/platform/(?!platform-services$)', message: 'Only the entry point imports native adapters.' };
const DEV_CODE = { regex: '(^|/)dev/', message: 'src/ must work without dev/.' };

function restrictImports(files, layers, patterns = [NATIVE_LIBRARIES, NATIVE_ADAPTERS]) {
  const higherLayers = { regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`, message: 'Imports point one way: app, screens, features, then components, stores and lib.' };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'ts/no-restricted-imports': ['error', { patterns: [DEV_CODE, ...(layers.length > 0 ? [higherLayers] : []), ...patterns] }] },
  };
}

const featureNames = readdirSync(new URL('src/features', import.meta.url));

export default antfu(
  {
    typescript: true,
    markdown: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
    ignores: ['src/types/uniwind.d.ts'],
  },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    rules: {
      'max-params': ['error', 3],
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true, skipComments: true }],
      'ts/consistent-type-definitions': ['error', 'type'],
      'ts/no-explicit-any': 'error',
      'unicorn/filename-case': ['error', { case: 'kebabCase' }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  { files: ['**/*.d.ts'], rules: { 'ts/consistent-type-definitions': 'off' } },
  { files: TEST_FILES, rules: { 'max-lines-per-function': 'off' } },
  { files: ['{dev,scripts,bench}/**'], rules: { 'no-console': 'off' } },
  restrictImports('src/app/**', []),
  restrictImports('src/screens/**', ['app']),
  ...featureNames.map((name) => {
    const otherNames = featureNames.filter(otherName => otherName !== name);
    return restrictImports(`src/features/${name}/**`, ['app', 'screens', `features/(${otherNames.join('|')})`]);
  }),
  restrictImports('src/components/**', ['app', 'screens', 'features']),
  restrictImports('src/stores/**', ['app', 'screens', 'features', 'components']),
  restrictImports('src/lib/**', ['app', 'screens', 'features', 'components', 'stores']),
  restrictImports('src/page-script/**', ['app', 'screens', 'features', 'components', 'stores', 'platform']),
  restrictImports('src/platform/**', ['app', 'screens', 'features', 'stores'], []),
);
