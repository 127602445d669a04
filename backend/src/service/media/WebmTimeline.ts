import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

// Element ids from the Matroska specification, RFC 9559.
const SEGMENT = 0x18538067;
const INFO = 0x1549a966;
const CLUSTER = 0x1f43b675;
const BLOCK_GROUP = 0xa0;
const TIMESTAMP_SCALE = 0x2ad7b1;
const CLUSTER_TIMESTAMP = 0xe7;
const BLOCKS = [0xa1, 0xa3];
const PARENTS = [SEGMENT, INFO, CLUSTER, BLOCK_GROUP];

/** A number whose first byte's leading zeros give its width. All ones stands for "unknown". */
function variableInteger(bytes: Buffer, at: number) {
    const width = Math.clz32(bytes.readUInt8(at)) - 23;
    const marked = unsigned(bytes, at, width);
    const marker = 1n << BigInt(7 * width);
    return { width, marked: Number(marked), value: marked === 2n * marker - 1n ? null : Number(marked - marker) };
}

const unsigned = (bytes: Buffer, at: number, width: number) => BigInt(`0x0${bytes.toString('hex', at, at + width)}`);

/**
 * The second at which a WebM's last frame ends, or null if the file is cut short. A browser's recording has no index,
 * and mediabunny would load every frame to find its end; this reads only the few bytes in front of each.
 */
export function endOfWebm(path: string): number | null {
    const file = openSync(path, 'r');
    try {
        const { size } = fstatSync(file);
        const head = Buffer.alloc(32);
        let tickSeconds = 0.001;
        let clusterTicks = 0;
        let [previous, last] = [0, 0];

        for (let offset = 0; offset < size;) {
            readSync(file, head.fill(0), 0, head.length, offset);
            const id = variableInteger(head, 0);
            const length = variableInteger(head, id.width);
            const body = id.width + length.width;
            const isParent = PARENTS.includes(id.marked);
            if (id.width > 4 || (length.value === null && !isParent) || offset + body + (length.value ?? 0) > size)
                return null;

            const number = () => Number(unsigned(head, body, length.value ?? 0));
            if (id.marked === TIMESTAMP_SCALE) tickSeconds = number() / 1e9;
            if (id.marked === CLUSTER_TIMESTAMP) clusterTicks = number();
            if (BLOCKS.includes(id.marked)) {
                const track = variableInteger(head, body);
                const ticks = clusterTicks + head.readInt16BE(body + track.width);
                if (ticks > last) [previous, last] = [last, ticks];
            }
            offset += body + (isParent ? 0 : (length.value ?? 0));
        }
        // The last frame is taken to last as long as the one before it.
        return (2 * last - previous) * tickSeconds;
    } finally {
        closeSync(file);
    }
}
