import type { ExpoConfig } from 'expo/config';

const ORANGE = '#EF7725';
const appId = process.env.APP_ID ?? 'com.example.prepaidtag';

const config: ExpoConfig = {
  name: 'Prepaid Tag',
  slug: 'prepaid-tag',
  version: '0.1.0',
  scheme: 'prepaidtag',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ORANGE,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'en-AU' },
  plugins: [
    [
      'react-native-nfc-manager',
      { nfcPermission: 'Scan a tag to link it to your account.', includeNdefEntitlement: false },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: "Confirm that it is you before changing a tag's PIN." },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: ORANGE }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
