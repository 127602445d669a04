import { mayContribute } from '@carehome/contract/roles';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { RoleGuard } from '../../../components/RoleGuard';
import { MessageRecorderScreen } from '../../../screens/messages/MessageRecorderScreen';

export default function NewMessageRoute() {
    const { resident } = useLocalSearchParams<{ resident?: string }>();
    return (
        <RoleGuard allow={mayContribute}>
            {resident ? <MessageRecorderScreen key={resident} residentId={resident} /> : <Redirect href="/messages" />}
        </RoleGuard>
    );
}
