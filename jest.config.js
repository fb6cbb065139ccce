const transformedPackages = [
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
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

/** A project that renders with the modules and compiled styles of `platform`. */
function createRenderProject(platform, testConfig) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    // Metro compiles global.css; test/setup/phoneStyles.ts does so for Jest.
    moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.js' },
    globalSetup: '<rootDir>/test/setup/compileStyles.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/setup/libraryMocks.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/phoneStyles.ts',
      '<rootDir>/test/setup/isolation.ts',
    ],
    ...testConfig,
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testTimeout: 120000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    createRenderProject('ios', {
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/android/'],
    }),
    createRenderProject('android', {
      testMatch: [
        '<rootDir>/test/android/*.test.tsx',
        '<rootDir>/test/app/everyScreen.test.tsx',
      ],
    }),
  ],
};
