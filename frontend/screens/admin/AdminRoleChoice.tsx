import type { Role } from '@carehome/contract/roles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { ChoiceChips } from '../../components/kit/Chip';
import { space } from '../../styles/scales';

const ROLES = ['relative', 'employee', 'admin', 'resident'] as const;

export function AdminRoleChoice(props: { value: Role; onChange: (role: Role) => void; error?: string }) {
    const { t } = useTranslation(['admin', 'common']);
    const options = ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }));
    return (
        <View style={{ gap: space.sm }}>
            <ChoiceChips label={t('access.role')} options={options} {...props} />
            <AppText variant="caption" tone="soft">
                {t(`access.${props.value}`)}
            </AppText>
        </View>
    );
}
