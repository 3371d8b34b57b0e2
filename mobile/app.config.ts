import type { ExpoConfig } from 'expo/config';

const BUTTER = '#FAD84A';

const config: ExpoConfig = {
  name: 'Dohani',
  slug: 'dohani',
  version: '1.0.0',
  scheme: 'dohani',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { serverUrl: process.env.SERVER_URL },
  experiments: { baseUrl: process.env.npm_lifecycle_event === 'build:web' ? '/app' : '' },
  web: { favicon: './assets/favicon.png', output: 'single' },
  android: {
    package: 'app.dohani',
    // The database holds bank details.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/pail.png', backgroundColor: BUTTER },
  },
  ios: { bundleIdentifier: 'app.dohani' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/pail.png', imageWidth: 220, backgroundColor: BUTTER },
    ],
  ],
};

export default config;
