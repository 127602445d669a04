import { limits } from '@carehome/contract/limits';
import { photoFormatOf, type PhotoFormat } from '@carehome/contract/photoFormat';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardFile, readFile } from './LocalFile';
import { choosePicture, type ChosenPicture, type PhotoSource } from './PhotoChooser';

export interface PickedPhoto {
    bytes: Uint8Array;
    contentType: string;
}

export class PhotoError extends Error {
    override readonly name = 'PhotoError';

    constructor(
        readonly code: 'camera_denied' | 'photo_too_large' | 'photo_too_many_pixels' | 'not_a_photo' | 'photo_damaged',
    ) {
        super(code);
    }
}

const JPEG_QUALITY = 0.85;

/** Drawing the picture anew also turns it upright and leaves its location behind. */
async function downscale({ uri, width, height }: ChosenPicture, format: PhotoFormat) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > limits.photoEdge) {
        context.resize(width > height ? { width: limits.photoEdge } : { height: limits.photoEdge });
    }
    const image = await context.renderAsync();
    // A JPEG would turn a PNG's transparent parts black.
    const savedAs = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image.saveAsync({ format: savedAs, compress: JPEG_QUALITY });
    try {
        return { bytes: await readFile(saved.uri), contentType: `image/${savedAs}` };
    } finally {
        discardFile(saved.uri);
        // In a browser the rendered image is a copy of its own, which `release` leaves in memory.
        if ('uri' in image) discardFile(String(image.uri));
        context.release();
        image.release();
    }
}

async function prepare(asset: ChosenPicture): Promise<PickedPhoto> {
    if ((asset.fileSize ?? 0) > limits.photoBytes) throw new PhotoError('photo_too_large');
    const bytes = await readFile(asset.uri);
    const format = photoFormatOf(bytes);
    if (!format) throw new PhotoError('not_a_photo');
    if (asset.width * asset.height > limits.photoPixels) throw new PhotoError('photo_too_many_pixels');

    try {
        return await downscale(asset, format);
    } catch {
        // Most browsers and older Android cannot decode HEIC, but the server can.
        if (format === 'heic') return { bytes, contentType: 'image/heic' };
        throw new PhotoError('photo_damaged');
    }
}

/** Null if the member cancels. The picker's own copy is deleted, so the photo is then in memory only. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new PhotoError('camera_denied');
    const asset = await choosePicture(source);
    if (!asset) return null;
    try {
        return await prepare(asset);
    } finally {
        discardFile(asset.uri);
    }
}
