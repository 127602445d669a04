const { IOSConfig, withFinalizedMod, withInfoPlist, withXcodeProject } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const DEBUG_PLIST = 'Info-Debug.plist';

function forbidCleartext(config) {
    config.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
    return config;
}

// A debug build loads its code from Metro over HTTP. Its own property list keeps that exception out of a release.
function pointDebugBuildsAtTheirPlist(config) {
    const { projectName } = config.modRequest;
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(config.modResults, {
        buildConfiguration: 'Debug',
    });
    buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_PLIST}"`;
    return config;
}

async function writeDebugPlist(config) {
    const folder = IOSConfig.Paths.getSourceRoot(config.modRequest.projectRoot);
    const release = await readFile(join(folder, 'Info.plist'), 'utf8');
    await writeFile(join(folder, DEBUG_PLIST), release.replace(/(NSAllowsLocalNetworking<\/key>\s*)<false/, '$1<true'));
    return config;
}

module.exports = (config) => {
    const edited = withXcodeProject(withInfoPlist(config, forbidCleartext), pointDebugBuildsAtTheirPlist);
    return withFinalizedMod(edited, ['ios', writeDebugPlist]);
};
