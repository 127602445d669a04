import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSaver {
    /** Hands a file to the user: the share sheet on a phone, a download on the web. */
    save(name: string, bytes: Uint8Array, contentType: string): Promise<void>;
    /** Removes our copies. Not done by `save`, since the receiving app may read its file after the sheet closes. */
    clear(): void;
}

const folder = () => new Directory(Paths.cache, 'shared-files');

export const fileSaver: FileSaver = {
    async save(name, bytes, contentType) {
        folder().create({ idempotent: true });
        const file = new File(folder(), name);
        file.create({ overwrite: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType: contentType.split(';')[0] });
    },

    clear() {
        if (folder().exists) folder().delete();
    },
};
