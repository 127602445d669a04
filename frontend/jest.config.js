const { join } = require('node:path');

const inPackages = (path) => join(__dirname, '../node_modules', path);
// Jest cannot run the import() of a part that loads lazily.
const LAZY_IMPORTS = require.resolve('babel-plugin-dynamic-import-node');

function project(displayName, platform, extension) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [scripts, [transformer, options]] = Object.entries(preset.transform).find(
        ([, use]) => use[0] === 'babel-jest',
    );
    return {
        ...preset,
        displayName,
        testMatch: [`<rootDir>/__tests__/**/*.test.${extension}`],
        transform: {
            ...preset.transform,
            [scripts]: [
                transformer,
                { ...options, presets: [require.resolve('babel-preset-expo')], plugins: [LAZY_IMPORTS] },
            ],
        },
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', '(?!(@noble|'),
        ),
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            // Their phone builds need XMLHttpRequest or ES modules, and Jest has neither.
            '^axios$': inPackages('axios/dist/node/axios.cjs'),
            '^lucide-react-native/icons/(.*)$': inPackages('lucide-react-native/dist/cjs/icons/$1.js'),
        },
        // renderRouter fakes the timers for a moment. StatusBar would keep a fake id and later hand it to the real
        // clearImmediate, after which Node runs no immediates and React stops rendering.
        fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
        setupFiles: [...preset.setupFiles, '<rootDir>/__tests__/support/standIns/install.js'],
        setupFilesAfterEnv: ['<rootDir>/__tests__/support/aroundEach.js'],
    };
}

module.exports = {
    // Screens (.tsx) run as each phone; plain modules (.ts) run once.
    projects: [project('ios', 'ios', 'tsx'), project('android', 'android', 'tsx'), project('plain', 'ios', 'ts')],
    globalSetup: '<rootDir>/__tests__/support/startServer.js',
    globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
    testTimeout: 120_000,
    // The app's socket and timers live as long as the app, and nothing closes an app.
    forceExit: true,
};
