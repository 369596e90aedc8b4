// These packages publish only ES modules or untranspiled JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@lodev09',
  'heroui-native',
  'lucide-react-native',
  'react-error-boundary',
  'uniwind',
  'uuid',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/test/support/environment.js',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform, testMatch, testPathIgnorePatterns = []) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupProperties.js',
      '<rootDir>/test/support/setupNative.js',
    ],
    testMatch,
    testPathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.js'],
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/platform/', '/src/widgets/'],
    },
    createPlatformProject(
      'ios',
      ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/{platform,widgets}/**/*.test.ts'],
      ['\\.android\\.test\\.'],
    ),
    createPlatformProject('android', [
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/{src,test}/**/*.android.test.{ts,tsx}',
    ]),
  ],
};
