const { join } = require('node:path');

const inPackages = (path) => join(__dirname, '../node_modules', path);
// Jest cannot run the import() of a part that loads lazily.
const LAZY_IMPORTS = require.resolve('babel-plugin-dynamic-import-node');

function project(platform, files) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [scripts, [transformer, options]] = Object.entries(preset.transform).find(
        ([, use]) => use[0] === 'babel-jest',
    );
    return {
        ...preset,
        displayName: platform,
        testMatch: [`<rootDir>/__tests__/${files}`],
        transform: {
            ...preset.transform,
            [scripts]: [
                transformer,
                {
                    ...options,
                    presets: [[require.resolve('babel-preset-expo'), { worklets: false, reanimated: false }]],
                    plugins: [LAZY_IMPORTS],
                },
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
    // Each phone needs the whole app compiled again, so only the code that asks which phone it is on runs as both.
    projects: [project('ios', '**/*.test.ts?(x)'), project('android', 'phones/*.test.ts')],
    globalSetup: '<rootDir>/__tests__/support/startServer.js',
    globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
    // Each worker compiles the app for itself, and the server's tests run alongside.
    maxWorkers: 2,
    testTimeout: 120_000,
};
