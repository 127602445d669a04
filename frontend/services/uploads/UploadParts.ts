import { File, Paths } from 'expo-file-system';

export async function readPart(uri: string, start: number, length: number): Promise<Uint8Array> {
    const handle = new File(uri).open();
    try {
        handle.offset = start;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

/** Answers with a temporary file. There is only ever one, so what a crash leaves behind goes with the next upload. */
export async function joinParts(count: number, partAt: (index: number) => Promise<Uint8Array>): Promise<string> {
    const joined = new File(Paths.cache, 'upload.tmp');
    joined.create({ overwrite: true });
    try {
        for (let index = 0; index < count; index++) joined.write(await partAt(index), { append: true });
    } catch (error) {
        joined.delete();
        throw error;
    }
    return joined.uri;
}
