const { readdirSync, existsSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const screenLayers = ['shell', 'features', 'components', 'styles', 'queries'];
const headlessLayers = ['poll', 'markup', 'connection', 'stores', 'api', 'device', 'locales', 'domain'];
const layers = [...screenLayers, ...headlessLayers];
const features = existsSync('src/features') ? readdirSync('src/features') : [];

const layerZones = layers.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./app', './test', ...layers.slice(0, index).map((above) => `./src/${above}`)],
  message: 'Imports point down the layers: see docs/architecture.md.',
}));
const featureZones = features.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features never import each other; routes compose them.',
}));
const wireZone = {
  target: ['./app', ...layers.filter((layer) => layer !== 'api').map((layer) => `./src/${layer}`)],
  from: './src/api/generated',
  message: "The forge's wire types stop in api/.",
};

const heavyImports = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  { name: '@expo-google-fonts/inter', message: 'Import one weight.' },
];
const reactImports = ['react', '@tamagui/core', 'expo-router', '@tanstack/react-query', 'zustand'].map(
  (name) => ({
    name,
    message: 'This layer runs with no screen mounted.',
  }),
);
const missingOnHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((entry) => ({ ...entry, message: "The phone's engine lacks this." }));

module.exports = defineConfig([
  {
    ignores: [
      'dist/',
      'dist-native/',
      'test-results/',
      '.tools/',
      '.expo/',
      'ios/',
      'android/',
      '**/generated/',
    ],
  },
  expo,
  { settings: { 'import/resolver': { typescript: true, node: true } } },
  {
    // The type checker covers these, and they triple the linter's time.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, wireZone] }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: heavyImports }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-globals': [
        'error',
        'Buffer',
        { name: 'encodeURIComponent', message: 'Use escapeForUrl, which takes any text.' },
      ],
      'no-console': 'error',
    },
  },
  {
    files: headlessLayers.map((layer) => `src/${layer}/**/*.ts`),
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: reactImports }] },
  },
  {
    // Mock factories and a restarted app have to load modules at run time.
    files: ['test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
