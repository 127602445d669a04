import type { Entry } from '@carehome/contract/diary';
import type { Wording } from '@carehome/contract/entryContent';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/kit/Badge';
import { Cluster } from '../../components/kit/Cluster';
import { CATEGORY_LOOK } from '../../constants/categories';

/** What an entry, a version or a queued note says besides its text and its photo. */
export function DiaryBadges({ of, children }: { of: Pick<Entry, keyof Wording>; children?: ReactNode }) {
    const { t } = useTranslation('diary');
    const badges = {
        category: of.category && { label: t(`categories.${of.category}`), ...CATEGORY_LOOK[of.category] },
        staff_only: of.staff_only && { label: t('entry.staffOnly'), icon: EyeOff },
    } satisfies Record<Exclude<keyof Wording, 'text'>, unknown>;
    return (
        <Cluster>
            {Object.entries(badges).map(([field, badge]) => badge && <Badge key={field} {...badge} />)}
            {children}
        </Cluster>
    );
}
