import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.rollbook.app';
const CAMERA_USAGE =
  'Rollbook uses the camera to take a skater’s photo, photograph a document or scan a pass.';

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
    versionCode: 1,
    allowBackup: false,
    // Libraries declare these, but the app needs none. WRITE_EXTERNAL_STORAGE stays for the camera on Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      backgroundColor: '#FFC82C',
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    googleServicesFile: hasFirebase ? './GoogleService-Info.plist' : undefined,
  },
  locales: {
    kn: {
      ios: {
        NSCameraUsageDescription: 'ಸ್ಕೇಟರ್ ಅಥವಾ ದಾಖಲೆಯ ಫೋಟೋ ತೆಗೆಯಲು ಮತ್ತು ಪಾಸ್ ಸ್ಕ್ಯಾನ್ ಮಾಡಲು Rollbook ಕ್ಯಾಮೆರಾ ಬಳಸುತ್ತದೆ.',
        NSPhotoLibraryUsageDescription: 'ನೀವು ಆರಿಸಿದ ಫೋಟೋವನ್ನು Rollbook ಸ್ಕೇಟರ್ ಫೋಟೋ ಅಥವಾ ದಾಖಲೆಯಾಗಿ ಬಳಸುತ್ತದೆ.',
      },
    },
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
        cameraPermission: CAMERA_USAGE,
        photosPermission: 'Rollbook uses the photo you choose as a skater’s photo or as a document.',
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'kn'] }],
    '@react-native-community/datetimepicker',
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
