const { APP_SCHEME, CLAIMED_PREFIXES } = require('@lapel/functions/shared/links.js');
const { description, version } = require('./package.json');

const LOGO_GROUND = '#033B36';
const CAMERA_REASON = 'Lapel uses the camera to scan cards and tickets, and to take your photos.';

const identifier = process.env.APP_IDENTIFIER || 'app.lapel';
const linkHosts = [process.env.EXPO_PUBLIC_URL]
  .filter((url) => URL.canParse(url))
  .map((url) => new URL(url).hostname);

module.exports = {
  name: 'Lapel',
  slug: 'lapel',
  description,
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image action requires this key.
      NSPhotoLibraryAddUsageDescription: 'Lapel saves the image of your card to your photos.',
    },
  },
  android: {
    package: identifier,
    // A restored backup would bring back an old sign-in and resend an old outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LOGO_GROUND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: CLAIMED_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // Libraries ask for these, but Lapel goes through the system's own forms and pickers.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: LOGO_GROUND },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: 'Lapel uses the photos you choose for your profile, posts and messages.',
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Lapel saves people you meet to your contacts, and imports those you choose.',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Lapel adds the events you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    // The text is English only. Android would otherwise mirror the layout on an Arabic or Hebrew phone.
    ['expo-localization', { supportsRTL: false }],
    ['./plugins/withAsyncStorageSize', { megabytes: 200 }],
  ],
};
