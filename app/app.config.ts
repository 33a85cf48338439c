import type { ExpoConfig } from 'expo/config';
import { withPodfileProperties } from 'expo/config-plugins';

const { API_URL, APP_ID = 'app.zestover', GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } = process.env;

const MINT = '#00C896';
const CAMERA_USE = 'Zestover uses the camera to read your fridge, receipts and dishes.';
const linkHost = API_URL?.startsWith('https://') ? new URL(API_URL).hostname : undefined;

// Firebase's plugins throw without their services files. As a Swift package, Crashlytics looks for its plist
// in a folder where Expo does not put it.
const crashReportPlugins: ExpoConfig['plugins'] =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST
    ? [['@react-native-firebase/app', { ios: { disableSPM: true } }], '@react-native-firebase/crashlytics']
    : [];

/** Firebase's pods build only as frameworks. */
function withFrameworks(config: ExpoConfig): ExpoConfig {
  return withPodfileProperties(config, (podfile) => {
    podfile.modResults['ios.useFrameworks'] = 'static';
    podfile.modResults['ios.forceStaticLinking'] = JSON.stringify(['RNFBApp', 'RNFBCrashlytics']);
    return podfile;
  });
}

const config: ExpoConfig = {
  name: 'Zestover',
  slug: 'zestover',
  scheme: 'zestover',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Without it, an alert can come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: MINT },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/r/' }],
          },
        ]
      : [],
  },
  plugins: [
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Zestover reads the receipt, fridge or dish photo that you choose.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: MINT }],
    ...crashReportPlugins,
  ],
  extra: { apiUrl: API_URL },
};

export default GOOGLE_SERVICE_INFO_PLIST ? withFrameworks(config) : config;
