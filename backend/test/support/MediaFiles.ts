import {
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacket,
    EncodedVideoPacketSource,
    Mp4OutputFormat,
    Output,
    TextSubtitleSource,
    WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

/** A picture whose left half is red and whose right half is blue. Add `.jpeg()` or `.png()`, then `.toBuffer()`. */
export const twoHalves = (width = 80, height = 40) =>
    sharp({ create: { width: Math.ceil(width / 2), height, channels: 3, background: 'red' } }).extend({
        right: Math.floor(width / 2),
        background: 'blue',
    });

export const jpegFile = (width, height) => twoHalves(width, height).jpeg().toBuffer();

const number = (bytes) => (value) => Buffer.from(value.toString(16).padStart(bytes * 2, '0'), 'hex');
export const [u8, u16, u32] = [number(1), number(2), number(4)];

export function box(type, ...parts) {
    const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
    return Buffer.concat([u32(content.length + 8), Buffer.from(type), content]);
}

// One HEVC frame of `twoHalves(64, 32)`: its three parameter sets and its slice. sharp cannot encode HEVC.
const [VPS, SPS, PPS, SLICE] = [
    '40010c01ffff01600000030090000003000003001e959809',
    '42010101600000030090000003000003001ea02082165959ae4caf016808000003000800000300c840',
    '4401c173d089',
    '2801af1d80f00e08ffe3983f94bc2e6a6157fea67e3ccca3faa670',
].map((hex) => Buffer.from(hex, 'hex'));

const MAIN_PROFILE = Buffer.from('0101600000009000000000001ef000fcfdf8f800000f03', 'hex');
const PARAMETER_SETS = [VPS, SPS, PPS].flatMap((set, index) => [u8(0xa0 + index), u16(1), u16(set.length), set]);
export const HEVC_CONFIG = box('hvcC', MAIN_PROFILE, ...PARAMETER_SETS);
export const HEVC_FRAME = Buffer.concat([u32(SLICE.length), SLICE]);

/** That frame as a HEIC file, to be shown after some quarter turns to the left. */
export function heicFile(quarterTurns = 0) {
    const properties = [HEVC_CONFIG, box('ispe', u32(0), u32(64), u32(32)), box('irot', u8(quarterTurns))];
    const head = (frameAt) =>
        Buffer.concat([
            box('ftyp', 'heic', u32(0), 'mif1heic'),
            box(
                'meta',
                u32(0),
                box('hdlr', u32(0), u32(0), 'pict', Buffer.alloc(13)),
                box('pitm', u32(0), u16(1)),
                box('iloc', u32(0), [0x44, 0], u16(1), u16(1), u16(0), u16(1), u32(frameAt), u32(HEVC_FRAME.length)),
                box('iinf', u32(0), u16(1), box('infe', [2, 0, 0, 0], u16(1), u16(0), 'hvc1\0')),
                box('iprp', box('ipco', ...properties), box('ipma', u32(0), u32(1), u16(1), [3, 0x81, 2, 0x83])),
            ),
        ]);
    return Buffer.concat([head(head(0).length + 8), box('mdat', HEVC_FRAME)]);
}

const FORMATS = {
    mp4: () => new Mp4OutputFormat({ fastStart: 'in-memory' }),
    'mp4 with its index last': () => new Mp4OutputFormat({ fastStart: false }),
    'fragmented mp4': () => new Mp4OutputFormat({ fastStart: 'fragmented' }),
    webm: () => new WebMOutputFormat(),
    // As MediaRecorder writes it: no duration and no sizes.
    'live webm': () => new WebMOutputFormat({ appendOnly: true }),
};

export const PLACE = '+51.5007-000.1246/';

/**
 * A well-formed video whose frames are filler. The server reads a video's structure and never decodes it.
 * A `tagged` one gives away its place in its tags, and in a track of captions as a drone's does.
 */
export async function videoFile({
    seconds = 5,
    format = 'mp4',
    picture = true,
    frames = 50,
    frameBytes = 100,
    tagged = false,
} = {}) {
    const output = new Output({ format: FORMATS[format](), target: new BufferTarget() });
    const source = picture ? new EncodedVideoPacketSource('vp9') : new EncodedAudioPacketSource('opus');
    const decoderConfig = picture
        ? { codec: 'vp09.00.10.08', codedWidth: 64, codedHeight: 48 }
        : { codec: 'opus', numberOfChannels: 1, sampleRate: 48_000 };
    output[picture ? 'addVideoTrack' : 'addAudioTrack'](source, picture ? { frameRate: frames / seconds } : {});
    const captions = new TextSubtitleSource('webvtt');
    if (tagged) {
        output.addSubtitleTrack(captions, { name: PLACE });
        output.setMetadataTags({ title: PLACE, raw: { '©xyz': PLACE, LOCATION: PLACE } });
    }
    await output.start();
    if (tagged) await captions.add(`WEBVTT\n\n00:00.500 --> 00:02.000\n${PLACE}\n`).then(() => captions.close());
    for (let frame = 0; frame < frames; frame++) {
        const data = new Uint8Array(frameBytes).fill(frame);
        const packet = new EncodedPacket(data, 'key', (frame * seconds) / frames, seconds / frames);
        await source.add(packet, { decoderConfig });
    }
    await output.finalize();
    return Buffer.from(output.target.buffer);
}
