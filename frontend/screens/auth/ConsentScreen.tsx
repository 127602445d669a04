import { consent, meEndpoints } from '@carehome/contract/me';
import Eye from 'lucide-react-native/icons/eye';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { DeletionRequestPanel } from '../../components/deletion/DeletionRequestPanel';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Row, RowGroup } from '../../components/kit/Row';
import { useMe } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { accounts } from '../../services/account/AccountService';
import { AuthFrame } from './AuthFrame';

const SECTIONS = [
    [
        'collected',
        [
            ['details', UserRound],
            ['diary', NotebookPen],
            ['media', Image],
        ],
    ],
    [
        'seen',
        [
            ['staff', Stethoscope],
            ['family', Eye],
        ],
    ],
    [
        'kept',
        [
            ['server', Lock],
            ['deletion', Trash2],
        ],
    ],
] as const;

export function ConsentScreen() {
    const { t } = useTranslation(['auth', 'profile']);
    const me = useMe();
    const agree = useWrite(meEndpoints.consent, { onDone: (agreed) => accounts.setMe(agreed) });
    const signOut = useAttempt(() => accounts.signOut());
    const form = useForm({
        schema: consent,
        initialValues: { display_name: me.display_name },
        onSubmit: (body) => agree.send({ body }),
    });
    return (
        <AuthFrame icon={ShieldCheck} title={t('consent.title')} intro={t('consent.intro', { home: me.facility.name })}>
            {SECTIONS.map(([section, points]) => (
                <RowGroup key={section} title={t(`consent.${section}`)}>
                    {points.map(([point, icon]) => (
                        <Row
                            key={point}
                            icon={icon}
                            label={t(`consent.${point}.label`)}
                            detail={t(`consent.${point}.detail`)}
                        />
                    ))}
                </RowGroup>
            ))}
            <Field
                label={t('yourName')}
                hint={t('consent.nameHint')}
                autoComplete="name"
                autoCapitalize="words"
                {...form.field('display_name')}
            />
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <ErrorBanner error={signOut.error} />
            <Button label={t('consent.agree')} busy={form.isSubmitting} onPress={form.submit} />
            <Button label={t('profile:signOut.label')} variant="quiet" busy={signOut.busy} onPress={signOut.run} />
            <DeletionRequestPanel variant="quiet" />
        </AuthFrame>
    );
}
