const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'gifted-charts-core',
  'fuzzy-search',
];

// Rules and the sync client import nothing from React Native, so they run once, without a platform preset.
const PLATFORM_INDEPENDENT_DIRECTORIES = ['constants', 'domain', 'locales', 'stores'];
const PLATFORM_DIRECTORIES = ['app', 'components', 'services'];

const sharedOptions = {
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function definePlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: PLATFORM_DIRECTORIES,
    testMatch: sharedOptions.testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'logic', roots: PLATFORM_INDEPENDENT_DIRECTORIES, ...sharedOptions },
    definePlatformProject('ios'),
    definePlatformProject('android'),
  ],
};
