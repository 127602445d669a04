import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
const SOURCES = ['package.json', 'app.config.ts', 'react-native.config.js', 'firebase.json', 'plugins', 'assets'];
const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** Runs `expo prebuild` on a copy of the app's configuration, with `files` added. */
function usePrebuild(files = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'carehome-prebuild-'));
    const npx = (args, env = {}) =>
        promisify(execFile)('npx', ['--no', '--', ...args], {
            cwd: folder,
            env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
            maxBuffer: 1 << 26,
        });

    beforeAll(async () => {
        for (const name of SOURCES) cpSync(join(ROOT, 'frontend', name), join(folder, name), { recursive: true });
        for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
        symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
        await npx(['expo', 'prebuild', '--no-install']);
    }, 300_000);
    afterAll(() => rmSync(folder, { recursive: true, force: true }));

    return {
        npx,
        has: (path) => existsSync(join(folder, path)),
        read: (path) => readFileSync(join(folder, path), 'utf8').replace(/>\s+</g, '><'),
        async linked(platform) {
            const { stdout } = await npx(['expo-modules-autolinking', 'react-native-config', '--json', '-p', platform]);
            return Object.keys(JSON.parse(stdout).dependencies);
        },
    };
}

describe('without Firebase files', () => {
    const { read, has, linked, npx } = usePrebuild();
    const android = (path) => read(`android/app/src/${path}`);

    test('an Android release forbids cleartext and trusts the system’s CAs only', () => {
        expect(android('main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="false"');
        expect(android('main/AndroidManifest.xml')).toContain('networkSecurityConfig="@xml/network_security_config"');
        expect(android('main/res/xml/network_security_config.xml')).toContain(
            '<network-security-config><base-config cleartextTrafficPermitted="false"><trust-anchors>' +
                '<certificates src="system" /></trust-anchors></base-config></network-security-config>',
        );
        expect(has('android/app/src/release')).toBe(false);
        expect(android('debug/res/xml/network_security_config.xml')).toContain('<certificates src="user" />');
    });

    test('Android neither backs the app’s data up nor moves it to a new phone', () => {
        expect(android('main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
        expect(android('main/AndroidManifest.xml')).toContain('dataExtractionRules="@xml/data_extraction_rules"');
        for (const way of ['cloud-backup', 'device-transfer']) {
            expect(android('main/res/xml/data_extraction_rules.xml')).toMatch(
                new RegExp(`<${way}>(<exclude domain="\\w+" path="." />){5}</${way}>`),
            );
        }
    });

    test('an iOS release has no exception to App Transport Security', () => {
        expect(read('ios/CareHome/Info.plist')).toContain(
            '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/>' +
                '<key>NSAllowsLocalNetworking</key><false/></dict>',
        );
        expect(read('ios/CareHome/Info-Debug.plist')).toContain('<key>NSAllowsLocalNetworking</key><true/>');
        const builds = read('ios/CareHome.xcodeproj/project.pbxproj').matchAll(
            /INFOPLIST_FILE = (\S+);.*?\sname = (\w+);/gs,
        );
        expect([...builds].map(([, plist, build]) => [build, plist.replaceAll('"', '')])).toEqual([
            ['Debug', 'CareHome/Info-Debug.plist'],
            ['Release', 'CareHome/Info.plist'],
        ]);
    });

    test('the libraries’ outside hosts are off', () => {
        for (const name of ['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED']) {
            expect(android('main/AndroidManifest.xml')).toContain(`android:name="${name}" android:value="false"`);
        }
        expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
        expect(read('ios/Podfile.properties.json')).toContain('"expo.camera.barcode-scanner-enabled": "false"');
        expect(read('ios/CareHome/Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
    });

    test.each(['android', 'ios'])('Crashlytics is not linked on %s', async (platform) => {
        const packages = await linked(platform);
        expect(packages).toContain('react-native-webrtc');
        expect(packages.filter((name) => FIREBASE.includes(name))).toEqual([]);
        expect(read('android/app/build.gradle') + read('ios/CareHome/AppDelegate.swift')).not.toMatch(/firebase/i);
    });

    test('an http:// server address stops the build', async () => {
        await expect(npx(['expo', 'config'], { EXPO_PUBLIC_API_URL: 'http://care.test' })).rejects.toThrow(/https:/);
    });
});

describe('with Firebase files', () => {
    const { read, linked } = usePrebuild({
        'google-services.json': '{}',
        'GoogleService-Info.plist': '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict></dict></plist>',
    });

    test('Crashlytics is linked, and collects nothing until the app says so', async () => {
        for (const platform of ['android', 'ios'])
            expect(await linked(platform)).toEqual(expect.arrayContaining(FIREBASE));
        expect(read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
        expect(read('ios/CareHome/AppDelegate.swift')).toContain('FirebaseApp.configure()');
        expect(JSON.parse(read('firebase.json'))['react-native'].crashlytics_auto_collection_enabled).toBe(false);
    });
});
