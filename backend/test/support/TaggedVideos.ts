import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { box, HEVC_CONFIG, HEVC_FRAME, PLACE, u16, u32 } from './MediaFiles';

export const DEVICE = 'iPhone 15 Pro';

const zeros = (count) => Buffer.alloc(count);
const words = (...values) => Buffer.concat(values.map(u32));
const handler = (type) => box('hdlr', zeros(8), type, zeros(13));
const UPRIGHT = words(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const QUARTER_TURN = words(0, 0x10000, 0, 0xffff0000, 0, 0, 0, 0, 0x40000000);

/** Three samples of a second, each in a chunk of its own. */
function track({ id, type, entry, offsets, sizes, rate = 1, extra = [] }) {
    const table = box(
        'stbl',
        box('stsd', words(0, 1), entry),
        box('stts', words(0, 1, 3 * rate, 1)),
        box('stsc', words(0, 1, 1, rate, 1)),
        box('stsz', sizes),
        box('stco', words(0, 3, ...offsets)),
    );
    return box(
        'trak',
        box('tkhd', words(3, 0, 0, id, 0, 3), zeros(16), QUARTER_TURN, words(64 << 16, 32 << 16)),
        ...extra,
        box('mdia', box('mdhd', words(0, 0, 0, rate, 3 * rate, 0x55c40000)), handler(type), box('minf', table)),
    );
}

const keyedTags = (tags) =>
    box(
        'meta',
        handler('mdta'),
        box('keys', words(0, tags.length), ...tags.map(([key]) => box('mdta', `com.apple.quicktime.${key}`))),
        box('ilst', ...tags.map(([, value], place) => box(u32(place + 1), box('data', words(1, 0), value)))),
    );

/**
 * A turned MOV laid out as an iPhone's: keyed tags on the film and on a track, a track of timed positions, and an
 * outdated copy of the tags between the samples. It also has other makers' hiding places, and QuickTime's plain sound.
 */
export function iphoneMov() {
    const tags = keyedTags([
        ['location.ISO6709', PLACE],
        ['model', DEVICE],
    ]);
    const sound = Buffer.alloc(16_000, 7);
    const position = box(u32(1), PLACE);
    const second = Buffer.concat([sound, position, HEVC_FRAME, box('hoov', tags)]);
    const head = Buffer.concat([box('ftyp', 'qt  ', u32(0), 'qt  '), box('wide')]);
    const at = (within) => [0, 1, 2].map((count) => head.length + 8 + count * second.length + within);
    const entry = (type, ...parts) => box(type, zeros(6), u16(1), ...parts);

    const moov = box(
        'moov',
        box('mvhd', words(0, 0, 0, 1, 3, 0x10000), zeros(12), UPRIGHT, zeros(24), u32(4)),
        track({
            id: 1,
            type: 'vide',
            entry: entry('hvc1', zeros(16), u16(64), u16(32), zeros(46), u16(24), u16(0xffff), HEVC_CONFIG),
            offsets: at(sound.length + position.length),
            sizes: words(0, 0, 3, ...Array(3).fill(HEVC_FRAME.length)),
            extra: [box('tref', box('cdsc', u32(3))), keyedTags([['camera.lens_model', DEVICE]])],
        }),
        track({
            id: 2,
            type: 'soun',
            entry: entry('sowt', zeros(8), u16(1), u16(16), u32(0), u16(8000), u16(0)),
            offsets: at(0),
            sizes: words(0, 1, 24_000),
            rate: 8000,
        }),
        track({
            id: 3,
            type: 'meta',
            entry: entry('mebx', box('keys', box(u32(1), box('keyd', 'mdtacom.apple.quicktime.location.ISO6709')))),
            offsets: at(sound.length),
            sizes: words(0, position.length, 3),
        }),
        tags,
        box('udta', box(Buffer.from('©xyz', 'latin1'), u16(PLACE.length), u16(0x15c7), PLACE), u32(0)),
    );
    return Buffer.concat([
        head,
        box('mdat', second, second, second),
        moov,
        box('uuid', zeros(16), `<exif:GPSLatitude>${PLACE}</exif:GPSLatitude>`),
        box('free', tags),
        Buffer.from(`Appended by ${DEVICE}`),
    ]);
}

/** Which of the planted tags a file holds. */
export const tagsIn = (bytes) => [PLACE, DEVICE, 'com.apple', 'mebx'].filter((tag) => bytes.includes(tag));

/** What a player gets from a file. */
export async function filmIn(bytes) {
    const tracks = [];
    for (const track of await new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS }).getTracks()) {
        const packets = [];
        for await (const { timestamp, data } of new EncodedPacketSink(track).packets())
            packets.push(`${timestamp} ${Buffer.from(data).toString('base64')}`);
        tracks.push({ codec: track.codec, rotation: track.rotation, packets });
    }
    return tracks;
}
