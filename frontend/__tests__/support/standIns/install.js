const https = require('node:https');
const { join } = require('node:path');

const ca = process.env.TEST_SERVER_CA;
https.globalAgent = new https.Agent({ ca, keepAlive: false });

// By its path, since the package's entry for phones only throws.
const NodeSocket = require(join(require.resolve('ws/package.json'), '../index.js'));
globalThis.WebSocket = class extends NodeSocket {
    constructor(url, protocols) {
        super(url, protocols, { ca });
    }
};

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('expo-video', () => require('./video'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-secure-store', () => require('./secureStore'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// The app animates nothing with it, the router and the gestures do without it, and it is a third of all there is to compile.
jest.mock('react-native-reanimated', () => {
    throw new Error('Reanimated is left out of the tests.');
});

// Expo's own mocks of these do no cryptography. Its web builds do, on Node's WebCrypto.
jest.mock('../../../../node_modules/expo-crypto/build/ExpoCrypto', () =>
    require('../../../../node_modules/expo-crypto/build/ExpoCrypto.web'),
);
jest.mock('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
    require('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-file-system', () => require('./fileSystem').withNetwork(jest.requireActual('expo-file-system')));

jest.mock('react-native-webview', () => require('./webView'));
jest.mock('react-native-webrtc', () => require('./webRtc'));
jest.mock('react-native-incall-manager', () => ({
    start: jest.fn(),
    stop: jest.fn(),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
}));
