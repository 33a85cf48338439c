import type { ExpoConfig } from 'expo/config';

const { API_URL, APP_ID = 'app.zestover', GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } = process.env;

const MINT = '#00C896';
const CAMERA_USE = 'Zestover uses the camera to read your fridge, receipts and dishes.';
const linkHost = API_URL?.startsWith('https://') ? new URL(API_URL).hostname : undefined;

// Firebase's plugins throw without their services files.
const crashReportPlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

export default {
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
} satisfies ExpoConfig;
