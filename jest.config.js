module.exports = {
  preset: 'jest-expo/android',
  // Every file in app/ becomes a route, so no test lives there.
  testMatch: ['<rootDir>/{src,dev,modules,plugins,tools}/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/output', '<rootDir>/server'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/src/test/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '\\.css$': '<rootDir>/src/test/empty-module.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|uniwind|fast-check|pure-rand|suncalc|hono|p-limit|yocto-queue))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
