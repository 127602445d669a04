const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

// The host runs in a process of its own, since Jest cannot load the server's test support as ES modules.
module.exports = async () => {
    const host = fork(join(__dirname, 'serverHost.mts'), { execArgv: ['--import', 'tsx'] });
    const failed = once(host, 'exit').then(() => Promise.reject(new Error('The test server did not start.')));
    const [settings] = await Promise.race([once(host, 'message'), failed]);
    Object.assign(process.env, settings);
    globalThis.serverHost = host;
};
