import type * as Phone from './PhotoChooser';

function chooseFile(source: Phone.PhotoSource): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.accept = 'image/*,.heic,.heif';
    if (source === 'camera') input.setAttribute('capture', 'environment');
    document.body.append(input);
    return new Promise<File | undefined>((resolve) => {
        input.onchange = input.oncancel = () => resolve(input.files?.[0]);
        input.click();
    }).finally(() => input.remove());
}

/** expo-image-picker's web build goes by a file's declared type, and so refuses HEIC on a system that has none for it. */
export const choosePicture: typeof Phone.choosePicture = async (source) => {
    const file = await chooseFile(source);
    if (!file) return undefined;
    const image = new Image();
    await new Promise((settle) =>
        Object.assign(image, { onload: settle, onerror: settle, src: URL.createObjectURL(file) }),
    );
    return { uri: image.src, width: image.naturalWidth, height: image.naturalHeight, fileSize: file.size };
};
