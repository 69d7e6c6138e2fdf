import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.paperdesk.mobile';

// The light `accent` and dark `surface` of src/ui/theme.ts, which only React Native can import.
const ACCENT_COLOR = '#17553B';
const DARK_SURFACE_COLOR = '#1B1812';

/** The app never asks to read the library, but the App Store requires this text of linked APIs. */
const PHOTOS_PURPOSE = 'Paperdesk turns the photos that you choose into a PDF.';

/** Added by the template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** The files that other apps can open in this one: uniform type identifiers by MIME type. */
const INCOMING_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'application/msword': 'com.microsoft.word.doc',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'org.openxmlformats.wordprocessingml.document',
  'application/vnd.ms-excel': 'com.microsoft.excel.xls',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet':
    'org.openxmlformats.spreadsheetml.sheet',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'image/webp': 'org.webmproject.webp',
  'image/heic': 'public.heic',
  'image/heif': 'public.heif',
};
const INCOMING_MIME_TYPES = Object.keys(INCOMING_TYPES);

const config: ExpoConfig = {
  name: 'Paperdesk',
  slug: 'paperdesk',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Document',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: Object.values(INCOMING_TYPES),
        },
      ],
      // iOS then hands over a copy, never the sender's file.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    './plugins/withBackupRules.cjs',
    './plugins/withIncomingIntents.cjs',
    // An app built with Xcode 27 or later crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: INCOMING_MIME_TYPES,
          multipleShareMimeTypes: INCOMING_MIME_TYPES,
        },
      },
    ],
    // The interface is in English, and page coordinates must not be mirrored.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Paperdesk uses the camera to photograph the pages of your PDF.',
        photosPermission: PHOTOS_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PURPOSE,
        savePhotosPermission: 'Paperdesk saves the pages that you export as photos.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        // Android masks the splash image with a circle, as it does the adaptive icon.
        image: './assets/adaptive-icon.png',
        imageWidth: 280,
        backgroundColor: ACCENT_COLOR,
        dark: { backgroundColor: DARK_SURFACE_COLOR },
      },
    ],
  ],
};

export default function getConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV for a release bundle, but only after it has loaded this module.
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]\S*$/.test(serverUrl)) {
    throw new Error(`A release needs an https URL in EXPO_PUBLIC_SERVER_URL, got "${serverUrl}"`);
  }
  return config;
}
