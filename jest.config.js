const transformedPackages = [
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
  'react-native',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.test.ts'] },
  ],
};
