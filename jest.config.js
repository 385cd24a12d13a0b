const { readdirSync } = require('node:fs');

// Only native modules are replaced: each by the file of its name in dev/phone/.
const standIns = Object.fromEntries(
  readdirSync(`${__dirname}/dev/phone`)
    .filter((file) => file.startsWith('expo-'))
    .map((file) => [`^${file.replace(/\.tsx?$/, '')}$`, `<rootDir>/dev/phone/${file}`]),
);
const moduleNameMapper = {
  '\\.(ttf|png)$': '<rootDir>/test/support/asset.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  ...standIns,
};

/** The real screens, compiled as Metro compiles them for that platform. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/phone/*.test?(.${platform}).tsx`],
  globalSetup: '<rootDir>/test/phone/support/buildStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  resolver: '<rootDir>/test/phone/support/resolver.js',
  moduleNameMapper: {
    ...moduleNameMapper,
    '\\.css$': '<rootDir>/test/support/asset.js',
    '^app-services$': '<rootDir>/test/phone/support/services.ts',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['expo'] }] },
      moduleNameMapper: {
        ...moduleNameMapper,
        '^react-native$': '<rootDir>/dev/phone/react-native.ts',
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
