// Packages that Jest must compile, as they ship only ES modules or Flow.
const ES_MODULES = [
  '@exodus',
  '@material',
  '@thi.ng',
  'culori',
  'flatqueue',
  'strip-json-comments',
  'uuid'
];
const PHONE_MODULES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@sentry',
  'standard-navigation'
];

const ignoreAllExcept = (packageNames) => `/node_modules/(?!${packageNames.join('|')})`;

const createPhoneProject = (platform, testDirectories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: testDirectories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`),
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } }
    ],
    '\\.smaltdb$': 'jest-expo/src/preset/assetFileTransformer.js'
  },
  transformIgnorePatterns: [
    ignoreAllExcept([...ES_MODULES, ...PHONE_MODULES]),
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/'
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phoneSetup.js']
});

export default {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/{dev,libs,scripts,server,sync}/**/*.test.js'],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
            plugins: ['transform-import-meta']
          }
        ]
      },
      transformIgnorePatterns: [ignoreAllExcept(ES_MODULES)],
      // Looking a global up through Jest's sandbox is slow in hot loops.
      sandboxInjectedGlobals: ['Math']
    },
    createPhoneProject('ios', ['device', 'hooks', 'screens']),
    createPhoneProject('android', ['device'])
  ]
};
