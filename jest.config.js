const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@use-voltra',
  '@shopify',
  '@native-html',
  'color',
  'stringify-entities',
  'character-entities',
];

// Files named *.ios.test.js or *.android.test.js run on that platform only; the rest run on both.
function createProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.{js,jsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['<rootDir>/test/app/setup.js'],
    transform: {
      '\\.(m?js|[jt]sx?)$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
  testTimeout: 60_000,
};
