// Lets this file import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './src/constants/colors';
import { VERSION } from './src/constants/version';

const IDENTIFIER = 'com.quartermile.app';

const icon = (name: string): string => `./assets/icons/${name}.png`;

const REASONS = {
  location:
    'Quartermile uses your location during a trip to count your miles in each state and province.',
  backgroundLocation:
    'Choose Always so that a trip keeps counting miles when your phone is locked or Quartermile is closed.',
  camera: 'Quartermile uses the camera to photograph fuel receipts.',
  photos: 'Quartermile attaches the receipt photos that you choose to your fuel purchases.',
  // Never shown, but the App Store wants it of any app that links expo-location's motion code.
  motion: 'Quartermile counts miles by GPS and does not need your motion activity.',
};

const config: ExpoConfig = {
  name: 'Quartermile',
  slug: 'quartermile',
  version: VERSION,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  primaryColor: COLORS.light.brand,
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: icon('adaptive-icon'),
      monochromeImage: icon('monochrome-icon'),
      backgroundColor: COLORS.light.fill,
    },
    // The only way that records reach a new phone. docs/phone.md gives its limits.
    allowBackup: true,
    // expo-task-manager persists its jobs without declaring this, and crashes at the first fix.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  web: { bundler: 'metro', output: 'single', favicon: icon('favicon') },
  plugins: [
    // First, so that it edits the native files after all the others have.
    './plugins/withoutUnusedAccess',
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysAndWhenInUsePermission: REASONS.backgroundLocation,
        locationAlwaysPermission: REASONS.backgroundLocation,
        motionUsagePermission: REASONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    'expo-task-manager',
    [
      'expo-camera',
      {
        cameraPermission: REASONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.photos,
        cameraPermission: REASONS.camera,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: icon('notification-icon'), color: COLORS.light.brand }],
    [
      'expo-splash-screen',
      {
        image: icon('splash-icon'),
        imageWidth: 120,
        backgroundColor: COLORS.light.surface,
        dark: { image: icon('splash-icon'), backgroundColor: COLORS.dark.surface },
      },
    ],
  ],
};

export default config;
