const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { getMainApplicationOrThrow, addMetaDataItemToMainApplication } = AndroidConfig.Manifest;

const RELEASE_NETWORK = `<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>`;

// A debug build loads its code from Metro over HTTP, and talks to a developer's server with its local CA.
const DEBUG_NETWORK = `<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>`;

// From Android 12, allowBackup="false" no longer stops a transfer from phone to phone.
const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join('\n');
const NO_EXTRACTION = `<data-extraction-rules>
    <cloud-backup>
${EVERYTHING}
    </cloud-backup>
    <device-transfer>
${EVERYTHING}
    </device-transfer>
</data-extraction-rules>`;

const RESOURCES = [
    ['main', 'network_security_config', RELEASE_NETWORK],
    ['debug', 'network_security_config', DEBUG_NETWORK],
    ['debugOptimized', 'network_security_config', DEBUG_NETWORK],
    ['main', 'data_extraction_rules', NO_EXTRACTION],
];

// expo-notifications links Firebase messaging, and the system's WebView reports to Google unless told not to.
const NO_OUTSIDE_HOSTS = {
    firebase_messaging_auto_init_enabled: 'false',
    firebase_analytics_collection_enabled: 'false',
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
    'android.webkit.WebView.MetricsOptOut': 'true',
};

async function writeResources(config) {
    for (const [sourceSet, name, xml] of RESOURCES) {
        const folder = join(config.modRequest.platformProjectRoot, 'app', 'src', sourceSet, 'res', 'xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
    }
    return config;
}

function editManifest(config) {
    const application = getMainApplicationOrThrow(config.modResults);
    Object.assign(application.$, {
        'android:usesCleartextTraffic': 'false',
        'android:networkSecurityConfig': '@xml/network_security_config',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    for (const [name, value] of Object.entries(NO_OUTSIDE_HOSTS)) {
        addMetaDataItemToMainApplication(application, name, value);
    }
    return config;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeResources]), editManifest);
