const outerLayers = [
  'components',
  'contexts',
  'hooks',
  'navigation',
  'screens',
  'services',
  'stores',
  'theme',
];
const toolingImports = {
  group: ['dev', 'test', 'e2e', 'bench', 'scripts'].map(
    directory => `**/${directory}/**`,
  ),
  message: 'Application code must not import development tooling.',
};
const nativeServiceImports = {
  group: ['**/native/*', '!@react-navigation/native/*'],
  message: 'Only index.js imports services/native. Use useServices().',
};
const nonDomainImports = {
  group: [
    'react',
    'react-*',
    '@*/*',
    'zustand',
    ...outerLayers.map(directory => `**/${directory}/**`),
  ],
  message: 'domain/ must not import React, storage or other layers.',
};
const lucideIndexImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const networkApis = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const networkMessage = 'Crispbook never opens a network connection.';
const testFiles = ['*.test.ts', '*.test.tsx', 'test/**'];

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [lucideIndexImport], patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['build/', 'coverage/'],
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['*.ts', '*.tsx', 'index.js'],
      excludedFiles: [...testFiles, '{dev,e2e,bench,scripts}/**'],
      rules: {
        ...restrictImports(toolingImports, nativeServiceImports),
        'no-restricted-globals': [
          'error',
          ...networkApis.map(name => ({ name, message: networkMessage })),
        ],
        'no-restricted-properties': [
          'error',
          ...networkApis.map(property => ({
            property,
            message: networkMessage,
          })),
        ],
      },
    },
    {
      files: ['./index.js'],
      rules: restrictImports(toolingImports),
    },
    {
      files: ['domain/**'],
      excludedFiles: testFiles,
      rules: restrictImports(toolingImports, nonDomainImports),
    },
    {
      files: testFiles,
      env: { jest: true, node: true },
    },
  ],
};
