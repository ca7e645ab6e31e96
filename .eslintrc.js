// Directories of src/, highest layer first. A layer imports only from the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['native'],
  ['platform'],
  ['formats'],
  ['haptics'],
  ['theme', 'types', 'utils'],
];

// Hermes and React Native lack these globals or implement them differently from Node and Chromium.
const UNPORTABLE_GLOBALS = [
  'Buffer',
  'Intl',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'document',
  'navigator',
  'process',
  'structuredClone',
  'window',
];

function createLayerOverride(directory, layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex).flat();
  const forbiddenLayers = new Set([...higherLayers, 'native']);
  forbiddenLayers.delete(directory);
  const patterns = [
    {
      group: [...forbiddenLayers].map(layer => `@/${layer}/*`),
      message: 'Import only from lower layers; only index.js imports @/native.',
    },
    {
      group: ['../*'],
      message: 'Import from another directory of src/ through the @/ alias.',
    },
  ];
  return {
    files: [`src/${directory}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', '*.generated.*'],
  overrides: [
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory => createLayerOverride(directory, layerIndex)),
    ),
    {
      files: ['src/**', 'App.tsx'],
      rules: {'no-restricted-globals': ['error', ...UNPORTABLE_GLOBALS]},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
