import { diaryEndpoints } from '@carehome/contract/diary';
import { diaryExportEndpoints } from '@carehome/contract/diaryExport';
import { meEndpoints } from '@carehome/contract/me';
import { statusEndpoints } from '@carehome/contract/status';
import https from 'node:https';
import { createApi, publicApi } from '../../services/api/ApiClient';
import { ownServerUrl, serverOrigin } from '../../services/api/ServerAddress';
import { createHome } from '../support/server';
import { cutWire, divertTo, restoreWire } from '../support/wire';

const address = process.env.EXPO_PUBLIC_API_URL;
const apiWith = (token) => createApi({ accessToken: async () => token, renew: async () => token });
const health = (options?) => publicApi.call(statusEndpoints.health, {}, options);

afterEach(() => {
    restoreWire();
    process.env.EXPO_PUBLIC_API_URL = address;
});

test('a refusal carries its status, its code and the fields at fault', async () => {
    const { employee, resident } = await createHome();
    const call = apiWith(employee.tokens.access_token).call(diaryEndpoints.create, {
        params: { id: resident.id },
        body: { category: 'meal', text: ' ' },
    });
    await expect(call).rejects.toMatchObject({
        kind: 'refused',
        status: 400,
        code: 'bad_input',
        fields: { text: expect.any(String) },
        transient: false,
    });
});

test.each([
    ['a Wi-Fi login page', 200, '<html>Accept the terms</html>'],
    ['JSON of another shape', 200, '{"status":"login"}'],
    ['a proxy’s own 401', 401, 'Unauthorized'],
    ['a proxy’s own 404', 404, '<html>Not found</html>'],
])('%s is not taken for our server’s word', async (_name, status, body) => {
    await divertTo((_request, response) => response.writeHead(status).end(body));
    await expect(health()).rejects.toMatchObject({ kind: 'not_api', transient: true });
});

test('silence, a broken connection and an unknown certificate are told apart', async () => {
    await divertTo(() => undefined);
    await expect(health({ timeout: 50 })).rejects.toMatchObject({ kind: 'timeout', transient: true });
    await cutWire();
    await expect(health()).rejects.toMatchObject({ kind: 'unreachable', transient: true });
    https.globalAgent = new https.Agent();
    await expect(health()).rejects.toMatchObject({ kind: 'certificate', transient: true });
});

test('no redirect is followed', async () => {
    const seen = await divertTo((request, response) =>
        response.writeHead(307, { location: `http://127.0.0.1:${request.socket.localPort}/plain` }).end(),
    );
    await expect(apiWith('secret').call(meEndpoints.read)).rejects.toMatchObject({ kind: 'not_api' });
    expect(seen.map(({ url }) => url)).toEqual(['/api/me']);
});

test('the token goes in a header, never to a public call, and input stays text in the address', async () => {
    const seen = await divertTo((_request, response) => response.end('{"status":"ok","items":[],"next_cursor":null}'));
    await apiWith('secret').call(diaryEndpoints.list, { params: { id: '../me?' }, query: { q: 'a&b=#+é' } });
    await apiWith('secret').call(statusEndpoints.health);

    const url = new URL(seen[0].url, serverOrigin());
    expect(url.pathname).toBe('/api/residents/..%2Fme%3F/diary');
    expect([...url.searchParams]).toEqual([['q', 'a&b=#+é']]);
    expect(seen.map(({ headers }) => headers.authorization)).toEqual(['Bearer secret', undefined]);
});

test('a download gives the bytes and the name, and a refused one its code', async () => {
    const download = () =>
        apiWith('secret').download(diaryExportEndpoints.download, {
            params: { id: 'r' },
            query: { from: '2027-01-01', to: '2027-01-02' },
        });
    const headers = { 'content-type': 'application/pdf', 'content-disposition': 'attachment; filename="diary-1.pdf"' };
    await divertTo((_request, response) => response.writeHead(200, headers).end(Buffer.from([0, 255, 7])));
    const { bytes, ...rest } = await download();
    expect([[...bytes], rest]).toEqual([[0, 255, 7], { contentType: 'application/pdf', fileName: 'diary-1.pdf' }]);

    await divertTo((_request, response) => response.writeHead(404).end('{"code":"not_found","message":"No."}'));
    await expect(download()).rejects.toMatchObject({ kind: 'refused', code: 'not_found' });
});

test('only HTTPS addresses on our own server are used', async () => {
    process.env.EXPO_PUBLIC_API_URL = ' HTTPS://Home.example/api/ ';
    expect(ownServerUrl('https://home.example/api/media/1')).toBe('https://home.example/api/media/1');
    for (const url of [
        'http://home.example/api/media/1',
        'https://home.example.test/api/media/1',
        'https://home.example@other.example/',
        'https://home.example:444/',
        '//home.example/',
    ]) {
        expect(() => ownServerUrl(url)).toThrow('Refused an address');
    }
    process.env.EXPO_PUBLIC_API_URL = 'http://home.example';
    expect(serverOrigin).toThrow('must start with https://');
});
