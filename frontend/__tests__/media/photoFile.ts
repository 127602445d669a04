import { crc32, deflateSync } from 'node:zlib';

function chunk(type, data) {
    const body = Buffer.concat([Buffer.from(type), data]);
    const framed = Buffer.alloc(body.length + 8);
    framed.writeUInt32BE(data.length);
    body.copy(framed, 4);
    framed.writeUInt32BE(crc32(body), body.length + 4);
    return framed;
}

/** A PNG of one grey pixel, as the picker would give it. */
export const photoFile = () => ({
    contentType: 'image/png',
    bytes: Buffer.concat([
        Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
        chunk('IHDR', Buffer.from([0, 0, 0, 1, 0, 0, 0, 1, 8, 0, 0, 0, 0])),
        chunk('IDAT', deflateSync(Buffer.from([0, 128]))),
        chunk('IEND', Buffer.alloc(0)),
    ]),
});
