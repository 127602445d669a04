import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

async function callHost(...call) {
    const sent = request(process.env.TEST_SERVER_BRIDGE, { method: 'POST', agent: false }).end(JSON.stringify(call));
    const [response] = await once(sent, 'response');
    const { result, error } = JSON.parse(await text(response));
    if (error) throw new Error(error);
    return result;
}

/** A new home on the run's server. Each member has `get`, `post`, `patch`, `put` and `delete`, also under `must`. */
export async function createHome(options = {}) {
    const home = await callHost('createHome', options);
    for (const member of Object.values(home).filter((part) => part?.tokens)) {
        member.must = {};
        for (const method of ['get', 'post', 'patch', 'put', 'delete']) {
            member[method] = (...args) => callHost('request', member.id, method, ...args);
            member.must[method] = (...args) => callHost('must', member.id, method, ...args);
        }
    }
    return home;
}

/** Runs as the database's owner, to back-date rows. */
export const sql = (statement, values = []) => callHost('sql', statement, values);

/** The tokens of a new session for a member. */
export const newSession = (email) => callHost('newSession', email);

export const mailedCode = (email) => callHost('mailedCode', email);

/** A video that the server accepts, though its frames are filler. */
export const videoFile = async (options = {}) => Buffer.from(await callHost('videoFile', options), 'base64');
