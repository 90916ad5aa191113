const {readFileSync} = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {createTypeScriptImportResolver} = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');

const PHONE_ONLY_PACKAGES = [
  'expo',
  'expo-*',
  '@notifee/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  ...[
    'app-auth',
    'background-fetch',
    'ble-plx',
    'blob-util',
    'date-picker',
    'image-picker',
    'keychain',
    'nitro-*',
    'pdf',
    'share',
    'vision-camera*',
    'wallet-manager',
  ].map(name => `react-native-${name}`),
];

/** Directory names, in the order of `serverModules`. */
const serverModuleNames = Array.from(
  readFileSync(`${__dirname}/server/modules/index.ts`, 'utf8').matchAll(/^ {2}(\w+)Module,$/gm),
  match => match[1],
);

const restrictedZones = [
  {target: ['./src', './App.tsx', './index.js'], from: './server'},
  {target: './server', from: './src'},
  {target: './domain', from: ['./src', './server']},
  {
    target: ['./src', './server', './domain', './App.tsx', './index.js'],
    from: ['./dev', './test', './bench'],
  },
  {
    target: ['./src/!(native)/**/*', './App.tsx', './dev/web'],
    from: './src/native',
    message: 'Get the service from useServices().',
  },
  ...serverModuleNames.slice(0, -1).map((name, index) => ({
    target: `./server/modules/${name}`,
    from: serverModuleNames.slice(index + 1).map(laterName => `./server/modules/${laterName}`),
    message:
      'A module imports only modules that precede it in serverModules; use a job for the other direction.',
  })),
];

function restrictImports(group, message) {
  return {'no-restricted-imports': ['error', {patterns: [{group, message}]}]};
}

module.exports = [
  {ignores: ['android', 'ios', 'build', '.data', 'test-results']},
  // React Native's TypeScript rules omit .mts, the extension of the Vite and Vitest configurations.
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts') ? {...config, files: [...config.files, '**/*.mts']} : config,
  ),
  {
    plugins: {'import-x': importPlugin},
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {basePath: __dirname, zones: restrictedZones}],
      'no-bitwise': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: restrictImports(
      ['node:*', 'react', 'react-*', 'pg', 'express'],
      'domain/ has no I/O, React or Node API.',
    ),
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/native/**'],
    rules: restrictImports(PHONE_ONLY_PACKAGES, 'Only src/native/ imports a library that needs a phone.'),
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take the colour from the theme.',
        },
        {
          selector:
            'CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name="useEffectEvent"]',
          message: 'In React 19.2, useEffectEvent keeps its first closure inside memo or forwardRef.',
        },
      ],
    },
  },
  {files: ['test/**'], rules: {'jest/valid-expect': ['error', {maxArgs: 2}]}},
];
