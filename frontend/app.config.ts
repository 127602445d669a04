import type { ExpoConfig } from 'expo/config';
import { firebaseFiles, hasFirebase } from './plugins/firebaseFiles';

const APP_ID = process.env.APP_ID || 'org.carehome.app';
const BLUE = '#1e40af';

const cameraPermission = 'Care Home uses the camera for photos, video messages and video calls.';
const microphonePermission = 'Care Home uses the microphone for video messages and video calls.';
const photosPermission = 'Care Home shares only the photos that you choose.';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
if (apiUrl && !/^https:\/\//i.test(apiUrl)) throw new Error('EXPO_PUBLIC_API_URL must start with https://.');

// Firebase's plugins stop a build that lacks its project files.
const crashReportPlugins: NonNullable<ExpoConfig['plugins']> = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const config: ExpoConfig = {
    name: 'Care Home',
    slug: 'carehome',
    scheme: 'carehome',
    version: '0.1.0',
    icon: './assets/icon.png',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    updates: { enabled: false },
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        googleServicesFile: firebaseFiles.ios,
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        softwareKeyboardLayoutMode: 'resize',
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            monochromeImage: './assets/mark.png',
            backgroundColor: BLUE,
        },
        // Without it, Android may hold a call's reminder back until after the call.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
        googleServicesFile: firebaseFiles.android,
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: BLUE },
    extra: { crashReports: hasFirebase },
    plugins: [
        ['expo-router', { sitemap: false }],
        'expo-image',
        'expo-video',
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
        ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
        ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
        ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
        ['expo-notifications', { icon: './assets/notification.png', color: BLUE }],
        ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
        './plugins/withAndroidPrivacy',
        './plugins/withIosTransportSecurity',
        ...(hasFirebase ? crashReportPlugins : []),
    ],
};

export default config;
