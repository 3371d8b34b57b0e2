import { isSafeServerAddress } from '@dohani/domain';
import type { ExpoConfig } from 'expo/config';

const BUTTER = '#FAD84A';

// Unset for the web version, which uses the server that serves it.
const serverUrl = process.env.SERVER_URL;
if (serverUrl !== undefined && !isSafeServerAddress(serverUrl))
  throw new Error(`SERVER_URL must be an https address with no path, not "${serverUrl}".`);

/** What iOS shows when it asks for a permission. */
const REASONS = {
  en: {
    NSFaceIDUsageDescription: 'Face ID opens Dohani without your PIN.',
    NSLocalNetworkUsageDescription: 'Dohani sends slips to the printer on your Wi-Fi.',
    NSPhotoLibraryUsageDescription: 'The picture you choose is printed on bills as your logo.',
  },
  hi: {
    NSFaceIDUsageDescription: 'Face ID से दोहनी बिना पिन डाले खुलती है।',
    NSLocalNetworkUsageDescription: 'दोहनी आपके वाई-फाई से जुड़े प्रिंटर को पर्चियां भेजती है।',
    NSPhotoLibraryUsageDescription: 'आपकी चुनी हुई फोटो बिल पर आपके लोगो की तरह छपती है।',
  },
};

/** Expo's template and our libraries ask for these, for features that we do not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Dohani',
  slug: 'dohani',
  version: '1.0.0',
  scheme: 'dohani',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { android: { app_name: 'Dohani' }, ios: REASONS.en },
    hi: { android: { app_name: 'दोहनी' }, ios: { CFBundleDisplayName: 'दोहनी', ...REASONS.hi } },
  },
  extra: { serverUrl },
  experiments: { baseUrl: process.env.npm_lifecycle_event === 'build:web' ? '/app' : '' },
  web: { favicon: './assets/favicon.png', output: 'single' },
  android: {
    package: 'app.dohani',
    // The database holds bank details.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: { foregroundImage: './assets/pail.png', backgroundColor: BUTTER },
  },
  ios: { bundleIdentifier: 'app.dohani', infoPlist: { ...REASONS.en } },
  plugins: [
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/pail.png', imageWidth: 220, backgroundColor: BUTTER },
    ],
  ],
};

export default config;
