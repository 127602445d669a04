import { mayContribute } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { CallFormScreen } from '../../../screens/calls/CallFormScreen';
import { RoleGuard } from '../../../screens/shell/RoleGuard';

export default function NewCallRoute() {
    const { resident = '', when } = useLocalSearchParams<{ resident?: string; when?: string }>();
    return (
        <RoleGuard allow={mayContribute}>
            <CallFormScreen residentId={resident} atOnce={when === 'now'} />
        </RoleGuard>
    );
}
