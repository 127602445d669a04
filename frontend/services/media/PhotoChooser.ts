import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** Its width and height are those of the upright picture, or 0 if this device cannot decode it. */
export type ChosenPicture = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'fileSize'>;

export async function choosePicture(source: PhotoSource): Promise<ChosenPicture | undefined> {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return (await launch({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
}
