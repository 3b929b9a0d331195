import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.rollbook.app';

// A development build leaves Firebase out, so that it needs no Firebase project. See react-native.config.js.
const hasFirebase = process.env.APP_VARIANT !== 'development';

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Rollbook',
  slug: 'rollbook',
  scheme: 'rollbook',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0E0E0D',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    googleServicesFile: hasFirebase ? './google-services.json' : undefined,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: '#FFC82C',
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: hasFirebase ? './GoogleService-Info.plist' : undefined,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { backgroundColor: '#0E0E0D', image: './assets/splash-icon.png', imageWidth: 128 },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#FFC82C', defaultChannel: 'updates' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rollbook uses the camera to take a skater’s photo or photograph a document.',
        photosPermission: 'Rollbook uses the photo you choose as a skater’s photo or as a document.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'kn'] }],
    '@react-native-community/datetimepicker',
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
