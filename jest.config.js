// Packages that Jest must compile, as they ship only ES modules or Flow.
const ES_MODULES = [
  '@exodus',
  '@material',
  '@thi.ng',
  'color-name-list',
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

const compileOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const phone = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.js`),
  transform: { '\\.smaltdb$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    ...compileOnly([...ES_MODULES, ...PHONE_MODULES]),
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
      transformIgnorePatterns: compileOnly(ES_MODULES),
      // Looking a global up through Jest's sandbox is slow in hot loops.
      sandboxInjectedGlobals: ['Math']
    },
    phone('ios', ['device', 'hooks', 'screens']),
    phone('android', ['device'])
  ]
};
