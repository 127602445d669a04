import type { Rendition } from '@carehome/contract/media';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { isDenied } from '../services/api/ApiError';
import { cachedPhoto, loadPhoto, photoDropped } from '../services/cache/PhotoCache';
import { dataUri } from '../services/media/DataUri';
import { inBackground } from '../services/runtime/Background';
import { useAccount } from './useAccount';
import { useConnection } from './useConnection';

interface Shown {
    mediaKey: string;
    uri?: string;
    trouble?: 'gone' | 'failed';
}

/** A photo's picture. A cached thumbnail stands in while the full size is on its way or out of reach. */
export function usePhoto(mediaKey: string, rendition: Rendition, url?: string | null) {
    const account = useAccount();
    const { online } = useConnection();
    const [shown, setShown] = useState<Shown>({ mediaKey });
    const [attempt, setAttempt] = useState(0);
    // Each refetch of a list signs its links anew, which is no reason to load the photo again.
    const knownUrl = useEffectEvent(() => url);

    const retry = useCallback(() => {
        setShown({ mediaKey });
        setAttempt((count) => count + 1);
    }, [mediaKey]);

    useEffect(
        () =>
            photoDropped.subscribe((owner, dropped) => {
                if (owner === account && (dropped === null || dropped === mediaKey)) retry();
            }),
        [account, mediaKey, retry],
    );

    useEffect(() => {
        let wanted = true;
        const show = (next: Omit<Shown, 'mediaKey'>) => wanted && setShown({ mediaKey, ...next });

        async function load() {
            const small = rendition === 'full' ? await cachedPhoto(account, mediaKey, 'thumbnail') : null;
            const standIn = small ? dataUri(small, 'image/jpeg') : undefined;
            if (standIn && wanted)
                setShown((was) => (was.mediaKey === mediaKey && was.uri ? was : { mediaKey, uri: standIn }));
            try {
                show({ uri: dataUri(await loadPhoto(account, mediaKey, rendition, knownUrl()), 'image/jpeg') });
            } catch (error) {
                show(isDenied(error) ? { trouble: 'gone' } : { uri: standIn, trouble: 'failed' });
                throw error;
            }
        }
        inBackground(load());
        return () => void (wanted = false);
    }, [account, mediaKey, rendition, attempt, online]);

    const { uri, trouble } = shown.mediaKey === mediaKey ? shown : ({} as Partial<Shown>);
    return { uri, trouble: trouble === 'failed' && !online ? ('offline' as const) : trouble, retry };
}
