const UNLINKED = { platforms: { android: null, ios: null } };

// Without its config plugins Firebase would still be autolinked, and would crash a development build at start.
module.exports =
  process.env.APP_VARIANT === 'development'
    ? {
        dependencies: {
          '@react-native-firebase/app': UNLINKED,
          '@react-native-firebase/crashlytics': UNLINKED,
        },
      }
    : {};
