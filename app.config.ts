import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#2563EB';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';
const SPLASH_ICON = './assets/images/splash-icon.png';

const USAGE_TEXTS = {
  camera:
    'Crewpin uses the camera to check it’s you when you sign in or clock in, and to photograph documents and incidents. Photos of your face are never saved.',
  photos:
    'Crewpin lets you choose photos of your certificates, documents and incidents to upload.',
  location:
    'Crewpin uses your location to confirm that you are at the venue when you clock in or out.',
  backgroundLocation:
    'Crewpin shares your location with your manager while you travel to a shift and work it. Sharing stops automatically after the shift.',
  // expo-location links Core Motion, and App Store Connect rejects such a binary without this text.
  motion: 'Crewpin does not read your motion or fitness activity.',
};

/** A development build gets its server address from the dev entry point. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL;
  const variant = process.env.APP_VARIANT;
  if (variant !== 'development' && !apiUrl?.match(/^https:\/\/[^/\s]/)) {
    throw new Error(
      `API_URL must be an https URL for a release build, got "${apiUrl ?? ''}". For a development build, set APP_VARIANT=development.`,
    );
  }
  return apiUrl?.replace(/\/+$/, '');
}

export default function createConfig(): ExpoConfig {
  const applicationId = process.env.APPLICATION_ID ?? 'com.crewpin.app';
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: 'Crewpin',
    slug: 'crewpin',
    scheme: 'crewpin',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // The cache holds pay and messages, which must not be copied to a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: [
        'POST_NOTIFICATIONS',
        // expo-task-manager schedules persisted jobs.
        'RECEIVE_BOOT_COMPLETED',
        // Without it, Android 12 and later can delay a shift reminder by up to an hour.
        'SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: USAGE_TEXTS.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: USAGE_TEXTS.camera,
          photosPermission: USAGE_TEXTS.photos,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: USAGE_TEXTS.location,
          locationAlwaysAndWhenInUsePermission: USAGE_TEXTS.backgroundLocation,
          locationAlwaysPermission: USAGE_TEXTS.backgroundLocation,
          motionUsagePermission: USAGE_TEXTS.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
        },
      ],
      [
        'expo-notifications',
        {
          icon: NOTIFICATION_ICON,
          color: BRAND_COLOR,
          enableBackgroundRemoteNotifications: true,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: SPLASH_ICON,
          imageWidth: 112,
          backgroundColor: '#F9FAFB',
          dark: { image: SPLASH_ICON, backgroundColor: '#111827' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      'expo-localization',
    ],
    extra: {
      apiUrl: getApiUrl(),
      hasGoogleMapsKey: Boolean(googleMapsKey),
    },
  };
}
