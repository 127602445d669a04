export type PhotoFormat = 'jpeg' | 'png' | 'heic';

const HEIF_BRANDS = /^(hei[cx]|hev[cx]|mif1|msf1)$/;

/** Judges a file by its first bytes, since names and declared types are often wrong. */
export function photoFormatOf(bytes: Uint8Array): PhotoFormat | null {
    const start = String.fromCharCode(...bytes.subarray(0, 12));
    if (start.startsWith('\xff\xd8\xff')) return 'jpeg';
    if (start.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
    if (start.slice(4, 8) === 'ftyp' && HEIF_BRANDS.test(start.slice(8))) return 'heic';
    return null;
}
