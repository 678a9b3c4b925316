import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.jobslip';
const BRAND_COLOR = '#2e78b7';

/** Libraries declare these for audio, overlays, remote push and launcher badges. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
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

/** Google's URL scheme is its iOS client ID with the parts in reverse order. */
function getGoogleSignInPlugins(): [string, object][] {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Extends app.json, which the dev entry shares, with what a native build needs. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    platforms: ['ios', 'android'],
    // A phone in landscape has no room for a form above its keyboard. An iPad still rotates.
    orientation: 'portrait',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would hold an outbox and a cursor without their tokens and files.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Mods run in reverse order, so this one comes before the plugin that it corrects.
      './plugins/withoutPushEntitlement',
      ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 1024 }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#f3f4f6',
          dark: { backgroundColor: '#151718' },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Jobslip uses the camera to take photos of your work.',
          photosPermission: 'Jobslip adds the photos that you choose to your work or company logo.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      'expo-apple-authentication',
      // The text is English, and the pagers compute their offsets from the left edge.
      ['expo-localization', { supportsRTL: false }],
      '@sentry/react-native/expo',
      ...getGoogleSignInPlugins(),
    ],
  };
}
