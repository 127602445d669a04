import type { Endpoint } from '@carehome/contract/endpoint';
import { useEffect, useState } from 'react';
import type { Input } from '../services/api/ApiClient';
import { fileSaver } from '../services/media/FileSaver';
import { useAccount } from './useAccount';

const TIMEOUT_MS = 5 * 60_000;

/** Hands a file to the device to save, share or print. No copy outlives the screen. */
export function useDownload<E extends Endpoint>(endpoint: E) {
    const account = useAccount();
    const [savedName, setSavedName] = useState<string | null>(null);
    useEffect(() => fileSaver.clear, []);

    async function download(sent: Input<E>): Promise<void> {
        setSavedName(null);
        const file = await account.api.download(endpoint, sent, { timeout: TIMEOUT_MS });
        const name = file.fileName ?? 'download';
        await fileSaver.save(name, file.bytes, file.contentType);
        setSavedName(name);
    }
    return { download, savedName };
}
