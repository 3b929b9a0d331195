import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withXcodeProject } from 'expo/config-plugins';

const APPLICATION_ID = 'org.rollbook.app';
const CAMERA_USAGE =
  'Rollbook uses the camera to take a skater’s photo, photograph a document or scan a pass.';

// A development build leaves Firebase out, so that it needs no Firebase project. See react-native.config.js.
const isRelease = process.env.APP_VARIANT !== 'development';

// Expo sets NODE_ENV, loads .env and reads this file when Gradle or Xcode bundles a release.
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiBaseUrl?.startsWith('https://')) {
  throw new Error(`Set an https URL in .env to bundle a release: EXPO_PUBLIC_API_URL=${apiBaseUrl}`);
}

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** Crash reports are unreadable without the bundle's source map. Gradle writes one by default; Xcode does not. */
const withIosSourceMap: ConfigPlugin = (expoConfig) =>
  withXcodeProject(expoConfig, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });

/** A free Apple ID cannot sign this entitlement, which expo-notifications adds even when it is not listed. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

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
    googleServicesFile: isRelease ? './google-services.json' : undefined,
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
    googleServicesFile: isRelease ? './GoogleService-Info.plist' : undefined,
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
    // An app that is built with the iOS 27 SDK crashes at launch without scene support.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(isRelease && { useFrameworks: 'static' }) } },
    ],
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
    ...(isRelease ? FIREBASE_PLUGINS : []),
  ],
};

export default isRelease ? withIosSourceMap(config) : withoutPushEntitlement(config);
