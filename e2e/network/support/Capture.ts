import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import type { Host, Network } from './Namespaces';

const [IPV4, ARP] = [0x0800, 0x0806];
const [TCP, UDP] = [6, 17];
const CONTROL_PORT = 9;

export interface Packet {
    protocol: 'tcp' | 'udp' | 'other';
    from: string;
    to: string;
    fromPort?: number;
    toPort?: number;
    sequence?: number;
    opens?: boolean;
    payload: Buffer;
}

function parseFrame(frame: Buffer): Packet {
    if (frame.readUInt16BE(12) !== IPV4) return { protocol: 'other', from: 'not IPv4', to: 'not IPv4', payload: frame };
    const ip = frame.subarray(14);
    const ends = { from: ip.subarray(12, 16).join('.'), to: ip.subarray(16, 20).join('.') };
    const body = ip.subarray((ip[0] & 15) * 4, ip.readUInt16BE(2) || undefined);
    if (ip[9] !== TCP && ip[9] !== UDP) return { protocol: 'other', ...ends, payload: body };

    const ports = { fromPort: body.readUInt16BE(0), toPort: body.readUInt16BE(2) };
    if (ip[9] === UDP) return { protocol: 'udp', ...ends, ...ports, payload: body.subarray(8) };
    const position = { sequence: body.readUInt32BE(4), opens: Boolean(body[13] & 2) };
    return { protocol: 'tcp', ...ends, ...ports, ...position, payload: body.subarray((body[12] >> 4) * 4) };
}

function readPcap(file: Buffer) {
    const packets: Packet[] = [];
    for (let at = 24; at < file.length; at += 16 + file.readUInt32LE(at + 8)) {
        const frame = file.subarray(at + 16, at + 16 + file.readUInt32LE(at + 8));
        if (frame.readUInt16BE(12) !== ARP) packets.push(parseFrame(frame));
    }
    return packets;
}

/** Each direction of each TCP connection, in order and without resent bytes. */
function joinStreams(packets: Packet[]) {
    const byEnds = new Map<string, Packet[]>();
    const connections: Packet[][] = [];
    for (const packet of packets.filter(({ protocol }) => protocol === 'tcp')) {
        const ends = [packet.from, packet.fromPort, packet.to, packet.toPort].join();
        if (packet.opens) connections.push(byEnds.set(ends, [packet]).get(ends)!);
        else if (packet.payload.length > 0) byEnds.get(ends)?.push(packet);
    }
    return connections.map(([opening, ...parts]) => {
        const offsetOf = (part: Packet) => (part.sequence! - opening.sequence! - 1) >>> 0;
        const payload = Buffer.alloc(
            parts.reduce((end, part) => Math.max(end, offsetOf(part) + part.payload.length), 0),
        );
        for (const part of parts) part.payload.copy(payload, offsetOf(part));
        return { ...opening, payload };
    });
}

/** The ways in which JSON, an address, SQL, mail and tokens spell a value without encrypting it. */
function spellings(secret: string | Buffer) {
    const bytes = Buffer.from(secret);
    const encoded = [0, 1, 2].flatMap((shift) =>
        (['base64', 'base64url'] as const).map((encoding) =>
            bytes.subarray(shift, shift + Math.floor((bytes.length - shift) / 3) * 3).toString(encoding),
        ),
    );
    const asText = typeof secret === 'string' ? [encodeURIComponent(secret), Buffer.from(secret, 'utf16le')] : [];
    // A very short pattern would turn up in ciphertext by chance.
    return [bytes, bytes.toString('hex'), ...asText, ...encoded.filter((text) => text.length >= 8)];
}

/** What a stream says before its first TLS record and after its last one. */
export function outsideTls(stream: Buffer) {
    const start = stream.indexOf(Buffer.from([22, 3]));
    if (start < 0) return stream.toString('latin1');
    let at = start;
    while (stream[at] >= 20 && stream[at] <= 23 && stream[at + 1] === 3) {
        at += at + 5 <= stream.length ? 5 + stream.readUInt16BE(at + 3) : 5;
    }
    return stream.toString('latin1', 0, start) + stream.toString('latin1', at);
}

/** Records every frame that crosses the switch. */
export async function startCapture(network: Network) {
    const file = join(network.folder, `${randomUUID()}.pcap`);
    const options = ['-i', 'switch', '-n', '-U', '-B', '65536', '-Z', 'root', '-w', file];
    const tcpdump = await network.gateway.start('tcpdump', options).waitFor(/listening on/);

    /** Ends with `word` sent in the clear from `sender` to the gateway, which also shows that the file is complete. */
    async function stop(sender: Host, word: string) {
        const send = `const socket = require('dgram').createSocket('udp4');
            socket.send('${word}', ${CONTROL_PORT}, '${network.gateway.address}', () => socket.close());`;
        await sender.run(process.execPath, ['-e', send]);
        await vi.waitUntil(() => readFileSync(file).includes(word), { timeout: 30_000, interval: 250 });
        await tcpdump.stop();
        if (!/^0 packets dropped by kernel/m.test(tcpdump.output)) throw new Error(`Lost packets:\n${tcpdump.output}`);

        const raw = readFileSync(file);
        const packets = readPcap(raw);
        const streams = joinStreams(packets);
        const haystacks = [raw, ...streams.map(({ payload }) => payload)];
        const holds = (secret: string | Buffer) =>
            spellings(secret).some((spelling) => haystacks.some((haystack) => haystack.includes(spelling)));
        return { packets, streams, holds };
    }

    return { stop };
}
