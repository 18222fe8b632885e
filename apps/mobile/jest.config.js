const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Packages that ship only ES modules or untranspiled JSX, in addition to those that jest-expo lists.
const UNTRANSPILED_PACKAGES = [
  '@noble',
  '@orpc',
  '@shopify/flash-list',
  '@sindresorhus',
  'gifted-charts-core',
  'lucide',
];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject({ transform, transformIgnorePatterns, ...preset }) {
  const babelTransform = [
    'babel-jest',
    { ...transform[SCRIPT_PATTERN][1], presets: [require.resolve('expo/internal/babel-preset')] },
  ];
  // Jest accepts this option only at the top level.
  delete preset.watchPlugins;
  return {
    ...preset,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    transform: { ...transform, [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['<rootDir>/test/support/saveNodeFetch.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  // The first render transforms most of React Native.
  testTimeout: 180_000,
};
