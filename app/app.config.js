const { readdirSync } = require('node:fs');
const path = require('node:path');
const { version } = require('../package.json');

const LOCALES = path.join(__dirname, 'src/locales');
const promptsIn = (language) => require(path.join(LOCALES, `${language}.json`)).permissions;
const languages = readdirSync(LOCALES).map((name) => path.basename(name, '.json'));

const ORANGE = '#FD501E';
const NAVY = '#001233';

const appId = process.env.APP_ID || 'app.arrivalcard';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

module.exports = {
  name: 'Arrival Card',
  slug: 'arrival-card',
  scheme: 'arrivalcard',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    // Drafts and cards hold passport details, which stay out of cloud backups.
    allowBackup: false,
    // Libraries and Expo's template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  locales: Object.fromEntries(
    languages.map((language) => {
      const { camera, photos } = promptsIn(language);
      return [
        language,
        { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryAddUsageDescription: photos } },
      ];
    }),
  ),
  extra: { hasMap: Boolean(mapsKey) },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: promptsIn('en').camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: promptsIn('en').photos,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: ORANGE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportsRTL: true, supportedLocales: { ios: languages } }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
};
