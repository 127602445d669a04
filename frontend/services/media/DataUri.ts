// A call takes only so many arguments.
const CHUNK_BYTES = 8192;

/** Lets an image show bytes from sealed storage without a plain copy on disk. */
export function dataUri(bytes: Uint8Array, contentType: string): string {
    const chunks: string[] = [];
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        chunks.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + CHUNK_BYTES)));
    }
    return `data:${contentType};base64,${btoa(chunks.join(''))}`;
}
