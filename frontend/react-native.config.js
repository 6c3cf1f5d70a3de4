module.exports = {
  dependencies: {
    'react-native-notifications': {
      platforms: {
        android: {
          sourceDir: './lib/android/app',
          // The library's own line reads `reactNativeHost`, which is null in the New Architecture.
          packageInstance: 'new RNNotificationsPackage(getApplication())',
        },
      },
    },
  },
};
