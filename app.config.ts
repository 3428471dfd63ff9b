import type { ExpoConfig } from 'expo/config';

const INK_COLOR = '#1A0A6B';

const environment: Record<string, string | undefined> = process.env;
const { API_URL, APP_URL, FACEBOOK_APP_ID, FACEBOOK_GRAPH_VERSION = 'v26.0' } = environment;

const PERMISSION_TEXTS = {
  de: {
    NSCameraUsageDescription: 'Mit der Kamera hängst du Fotos an Aufgaben und Nachrichten an.',
    NSPhotoLibraryUsageDescription: 'Aus deinen Fotos wählst du Bilder für Aufgaben und Nachrichten aus.',
    NSLocationWhenInUseUsageDescription: 'Mit deinem ungefähren Standort zeigt Ranzen das Wetter auf dem Schulweg.',
  },
  en: {
    NSCameraUsageDescription: 'The camera lets you attach photos to tasks and messages.',
    NSPhotoLibraryUsageDescription: 'You choose pictures for tasks and messages from your photos.',
    NSLocationWhenInUseUsageDescription: 'Ranzen uses your approximate location for the weather on your way to school.',
  },
};

const config: ExpoConfig = {
  name: 'Ranzen',
  slug: 'ranzen',
  scheme: FACEBOOK_APP_ID ? ['ranzen', `fb${FACEBOOK_APP_ID}`] : 'ranzen',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'de.ranzen.app', supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: 'de.ranzen.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK_COLOR,
    },
    // Without these, Android delays a scheduled reminder by minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it for the camera below Android 10.
    blockedPermissions: ['ACCESS_FINE_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'de', themeColor: INK_COLOR },
  locales: { de: { ios: PERMISSION_TEXTS.de }, en: { ios: PERMISSION_TEXTS.en } },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: '#EEEBFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#05040F' },
      },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.de.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.de.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.de.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/notification-icon.png', color: INK_COLOR },
    ],
    'expo-background-task',
    '@react-native-community/datetimepicker',
  ],
  extra: {
    apiUrl: API_URL,
    appUrl: APP_URL,
    facebookAppId: FACEBOOK_APP_ID,
    facebookGraphVersion: FACEBOOK_GRAPH_VERSION,
  },
};

export default config;
