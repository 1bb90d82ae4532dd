import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import manifest from '../package.json';
import { THEME_COLORS } from '../src/theme/colors';

export const APPLICATION_ID = 'app.waft.mobile';
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const SPLASH_IMAGE_WIDTH_PT = 200;

const LOCATION_PERMISSION_TEXT =
  'Waft uses your location to show what is nearby and to place your smell reports. A report shows your location only to about 300 m.';
const PHOTO_PERMISSION_TEXT = 'Waft adds your map image to Photos when you choose Save Image.';

/** Added by the Expo template or by a library, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

interface ExpoConfigOptions {
  projectRoot: string;
  name: string;
  applicationId: string;
  iosGoogleMapsApiKey: string;
  androidGoogleMapsApiKey: string;
}

export function createExpoConfig({
  projectRoot,
  name,
  applicationId,
  ...mapsApiKeys
}: ExpoConfigOptions): ExpoConfig {
  function getAssetPath(fileName: string): string {
    return path.relative(projectRoot, path.join(__dirname, '../assets', fileName));
  }

  return {
    name,
    slug: 'waft',
    version: manifest.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      // The share sheet's "Save Image" action requires this text.
      infoPlist: { NSPhotoLibraryAddUsageDescription: PHOTO_PERMISSION_TEXT },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon-foreground.png'),
        backgroundImage: getAssetPath('adaptive-icon-background.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
      },
      // A backup would copy private notes off the device.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Without scene support, a build made with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-light.png'),
          imageWidth: SPLASH_IMAGE_WIDTH_PT,
          backgroundColor: THEME_COLORS.light.background,
          dark: {
            image: getAssetPath('splash-dark.png'),
            backgroundColor: THEME_COLORS.dark.background,
          },
        },
      ],
      ['react-native-maps', mapsApiKeys],
    ],
  };
}
