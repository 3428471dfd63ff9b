import type { ExpoConfig } from 'expo/config';

const INK_COLOR = '#1A0A6B';

const { API_URL, APP_URL }: Record<string, string | undefined> = process.env;

const config: ExpoConfig = {
  name: 'Ranzen',
  slug: 'ranzen',
  scheme: 'ranzen',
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
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'de', themeColor: INK_COLOR },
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
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: API_URL, appUrl: APP_URL },
};

export default config;
