import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const INK_COLOR = '#1A0A6B';
// AsyncStorage's default of 6 MB on Android holds only one class with many years of tasks.
const ANDROID_STORAGE_LIMIT_MB = '64';

const environment: Record<string, string | undefined> = process.env;
const { API_URL, APP_URL, FACEBOOK_APP_ID, FACEBOOK_GRAPH_VERSION = 'v26.0' } = environment;

// The paths of invites, QR codes and links in mail. deploy/Caddyfile lists the same ones for iOS.
const APP_LINK_PATH_PREFIXES = ['/join/', '/letters/', '/verify-email/'];
// Both systems verify a host over HTTPS only, so a development build has no app links.
const APP_LINK_HOSTS = APP_URL?.startsWith('https://') ? [new URL(APP_URL).hostname] : [];

const PERMISSION_TEXTS = {
  de: {
    NSCameraUsageDescription: 'Mit der Kamera hängst du Fotos an Aufgaben und Nachrichten an.',
    NSPhotoLibraryUsageDescription: 'Aus deinen Fotos wählst du Bilder für Aufgaben und Nachrichten aus.',
    NSPhotoLibraryAddUsageDescription: 'Ranzen legt ein Bild in deinen Fotos ab, wenn du es sicherst.',
    NSLocationWhenInUseUsageDescription: 'Mit deinem ungefähren Standort zeigt Ranzen das Wetter auf dem Schulweg.',
  },
  en: {
    NSCameraUsageDescription: 'The camera lets you attach photos to tasks and messages.',
    NSPhotoLibraryUsageDescription: 'You choose pictures for tasks and messages from your photos.',
    NSPhotoLibraryAddUsageDescription: 'Ranzen adds a picture to your photos when you save it.',
    NSLocationWhenInUseUsageDescription: 'Ranzen uses your approximate location for the weather on your way to school.',
  },
};

// Libraries declare these. WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera below Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Google's push service, the Play install referrer and launcher badges all come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Ranzen',
  slug: 'ranzen',
  scheme: FACEBOOK_APP_ID ? ['ranzen', `fb${FACEBOOK_APP_ID}`] : 'ranzen',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'de.ranzen.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The share sheet needs this text to save a picture, and no plugin sets it.
    infoPlist: { NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.de.NSPhotoLibraryAddUsageDescription },
    // `webcredentials` lets the app fill in a password that was saved in the web app.
    associatedDomains: APP_LINK_HOSTS.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
  },
  android: {
    package: 'de.ranzen.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK_COLOR,
    },
    intentFilters: APP_LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // Without these, Android delays a scheduled reminder by minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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

export default withGradleProperties(config, (gradleConfig) => ({
  ...gradleConfig,
  modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    ANDROID_STORAGE_LIMIT_MB,
  ),
}));
