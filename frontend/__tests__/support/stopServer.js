const { once } = require('node:events');

module.exports = async () => {
    globalThis.serverHost.disconnect();
    await once(globalThis.serverHost, 'exit');
};
