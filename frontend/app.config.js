import { BRAND_COLORS } from '@rovedesk/backend/domain/brand.js';

const APPLICATION_ID = 'app.rovedesk.mobile';
const IOS_DEPLOYMENT_TARGET = '16.4'; // The minimum for the Live Activity library.

/** `projectPath` leads from the Expo project that uses this config to the frontend directory. */
export function buildAppConfig(projectPath) {
  const getAssetPath = (name) => `${projectPath}/assets/${name}.png`;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const authHosts = projectId ? [`${projectId}.firebaseapp.com`] : [];
  const cameraPermission = 'Rovedesk uses the camera to scan asset labels and to attach photos to tickets.';

  return {
    name: 'Rovedesk',
    slug: 'rovedesk',
    scheme: 'rovedesk',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      associatedDomains: authHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon'), backgroundColor: BRAND_COLORS.primary },
      blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.READ_MEDIA_IMAGES'],
      intentFilters: authHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/__/auth/links' }],
      })),
    },
    web: { output: 'single', favicon: getAssetPath('icon') },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-localization',
      'expo-quick-actions',
      [
        '@use-voltra/ios-client',
        { groupIdentifier: `group.${APPLICATION_ID}`, deploymentTarget: IOS_DEPLOYMENT_TARGET },
      ],
      ['react-native-notify-kit', { android: { foregroundService: { types: ['shortService'] } } }],
      [
        'expo-splash-screen',
        { image: getAssetPath('mark'), imageWidth: 140, backgroundColor: BRAND_COLORS.primary },
      ],
      ['expo-build-properties', { ios: { deploymentTarget: IOS_DEPLOYMENT_TARGET } }],
      ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        {
          cameraPermission,
          photosPermission: 'Rovedesk opens your photos so that you can attach them to tickets.',
          microphonePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Rovedesk uses Face ID before it shows or copies a password.' },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon'), color: BRAND_COLORS.primary }],
    ],
  };
}

export default buildAppConfig('.');
