/** Jest runs the phone's entry on React Native's own renderer. Every other test belongs to Vitest. */
module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  roots: ['test/android'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 300_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@gorhom|@notifee|nanoid|immer|@reduxjs))',
  ],
};
