import { restoreEndpoints } from '@carehome/contract/restore';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { useConnection } from '../../hooks/useConnection';
import { publicApi } from '../../services/api/ApiClient';
import { inBackground } from '../../services/runtime/Background';

const ASK_EVERY_MS = 5000;

/** Says why no code comes after a restore. It asks about the server and not an address, so it gives no member away. */
export function AuthClosedNotice() {
    const { t } = useTranslation('auth');
    const { online } = useConnection();
    const [state, setState] = useState<'open' | 'closed' | 'reopened'>('open');
    const closed = state === 'closed';

    useEffect(() => {
        if (!online) return;
        let current = true;
        async function ask() {
            const answer = await publicApi.call(restoreEndpoints.notice);
            if (current && answer.closed !== closed) setState(answer.closed ? 'closed' : 'reopened');
        }
        inBackground(ask());
        const timer = closed ? setInterval(() => inBackground(ask()), ASK_EVERY_MS) : undefined;
        return () => {
            clearInterval(timer);
            current = false;
        };
    }, [online, closed]);

    if (closed)
        return <Banner tone="caution" icon={DoorClosed} title={t('closed.title')} message={t('closed.message')} />;
    return state === 'reopened' ? <Banner tone="good" message={t('closed.reopened')} /> : null;
}
