import type { ExpoConfig } from 'expo/config';

import { firebaseFiles, hasFirebase } from './plugins/firebase-files';

// Only the host is read, because a release always uses HTTPS.
const appHost = new URL(process.env.APP_ORIGIN ?? 'https://rosemary.example').host;
const appIdentifier = process.env.APP_IDENTIFIER ?? 'app.rosemary.memorials';
const buildNumber = process.env.BUILD_NUMBER ?? '1';

const BRAND_COLOR = '#2A5246';
const cameraPermission = 'Rosemary uses the camera to scan plaques and to take photos and videos.';
const microphonePermission =
  'Rosemary uses the microphone to record audio and video for a memorial.';
const photosPermission = 'Rosemary adds the photos and videos that you choose to a memorial.';

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  './plugins/with-firebase-ios',
];

const config: ExpoConfig = {
  name: 'Rosemary',
  slug: 'rosemary',
  version: '1.1.0',
  scheme: 'rosemary',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appIdentifier,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
    associatedDomains: [`applinks:${appHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appIdentifier,
    versionCode: Number(buildNumber),
    googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
    // The offline cache holds private memorials.
    allowBackup: false,
    // The project template and libraries declare these, and the app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/m/', '/i/'].map((pathPrefix) => ({
          scheme: 'https',
          host: appHost,
          pathPrefix,
        })),
      },
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Rosemary saves a memorial’s QR code to your photos.',
        granularPermissions: [],
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { appOrigin: `https://${appHost}`, hasFirebase },
};

export default config;
