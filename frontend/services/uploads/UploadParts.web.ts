import type * as Phone from './UploadParts';

export const readPart: typeof Phone.readPart = async (uri, start, length) => {
    const whole = await (await fetch(uri)).blob();
    return new Uint8Array(await whole.slice(start, start + length).arrayBuffer());
};

// Each part becomes a blob at once, since a browser keeps blobs outside the page's memory.
export const joinParts: typeof Phone.joinParts = async (count, partAt) => {
    const parts: Blob[] = [];
    for (let index = 0; index < count; index++) parts.push(new Blob([(await partAt(index)) as BlobPart]));
    return URL.createObjectURL(new Blob(parts));
};
