import { EncodedPacketSink } from 'mediabunny';
import { createHash } from 'node:crypto';
import { closeSync, constants, copyFileSync, fsyncSync, openSync, writeSync } from 'node:fs';
import { tagsOfMp4 } from './Mp4Tags';
import { withVideoFile, type Blank } from './VideoFile';
import { isInBoxes, withInput } from './VideoInput';
import { tagsOfWebm } from './WebmTags';

const ZEROS = Buffer.alloc(1024 * 1024);

/** What each stretch of the file is to hold. */
function* piecesOf({ start, end, head }: Blank): Generator<{ at: number; bytes: Buffer }> {
    if (head) yield { at: start, bytes: head };
    for (let at = start + (head?.length ?? 0); at < end; at += ZEROS.length)
        yield { at, bytes: ZEROS.subarray(0, end - at) };
}

/** A hash of every frame and every packet of sound, as a reader other than ours finds them. */
const filmOf = (path: string) =>
    withInput(path, async (input) => {
        const hash = createHash('sha256');
        for (const track of await input.getTracks()) {
            const sink = new EncodedPacketSink(track);
            for (let packet = await sink.getFirstPacket(); packet; packet = await sink.getNextPacket(packet))
                hash.update(`${packet.timestamp} `).update(packet.data);
        }
        return hash.digest('hex');
    });

/**
 * Writes a copy without location, device or other tags, flushes it, and proves that it is the same film. Answers with
 * the path of the clean video, which is the original's if that had none. The original is only read.
 */
export async function cleanVideo(path: string, copy: string): Promise<string> {
    const tagsOf = (await withInput(path, isInBoxes)) ? tagsOfMp4 : tagsOfWebm;
    const changes = withVideoFile(path, (file) =>
        tagsOf(file)
            .flatMap((blank) => [...piecesOf(blank)])
            .filter(({ at, bytes }) => !file.read(at, bytes.length).equals(bytes)),
    );
    if (changes.length === 0) return path;

    copyFileSync(path, copy, constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE);
    const descriptor = openSync(copy, 'r+');
    try {
        for (const { at, bytes } of changes) {
            for (let done = 0; done < bytes.length;)
                done += writeSync(descriptor, bytes, done, bytes.length - done, at + done);
        }
        fsyncSync(descriptor);
    } finally {
        closeSync(descriptor);
    }
    if ((await filmOf(copy)) !== (await filmOf(path))) throw new Error('The tags overlap the film.');
    return copy;
}
