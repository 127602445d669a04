import axios from 'axios';

/** Expo's mock keeps files in memory but fakes transfers. These two really reach the test server. */
export function withNetwork(fileSystem) {
    const { File } = fileSystem;

    File.prototype.upload = async function (url, { httpMethod = 'POST', headers, signal } = {}) {
        const data = Buffer.from(await this.bytes());
        const answer = await axios({
            url,
            method: httpMethod,
            headers,
            data,
            signal,
            responseType: 'text',
            validateStatus: null,
        });
        return { status: answer.status, headers: answer.headers, body: answer.data };
    };

    File.downloadFileAsync = async (url, file, { headers } = {}) => {
        const { data } = await axios.get(url, { headers, responseType: 'arraybuffer' });
        file.write(new Uint8Array(data));
        return file;
    };

    return fileSystem;
}
