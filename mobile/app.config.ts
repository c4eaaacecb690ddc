import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'au.com.fairywren.app';
const VIOLET = '#6547E8';

const config: ExpoConfig = {
  name: 'Fairywren',
  slug: 'fairywren',
  scheme: 'fairywren',
  description: 'Observe, plan, evaluate and share, for family day care educators.',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: VIOLET,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'en-AU',
      // The share sheet's "Save Image" needs it.
      NSPhotoLibraryAddUsageDescription: 'Fairywren saves a picture to your album when you ask it to.',
    },
  },
  android: {
    package: IDENTIFIER,
    // A restored backup would give two phones one device id. Records come back by syncing.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: VIOLET,
    },
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Fairywren uses the camera to add photos to observations, daily records and stories.',
        photosPermission: 'Fairywren adds the photos you choose to observations, daily records and stories.',
        microphonePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: VIOLET }],
    'expo-mail-composer',
    '@react-native-community/datetimepicker',
    ['./plugins/withStorageLimit', { megabytes: 512 }],
  ],
};

export default config;
