import { mayContribute } from '@carehome/contract/roles';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { MessageRecorderScreen } from '../../../screens/messages/MessageRecorderScreen';
import { RoleGuard } from '../../../screens/shell/RoleGuard';

export default function NewMessageRoute() {
    const { resident } = useLocalSearchParams<{ resident?: string }>();
    return (
        <RoleGuard allow={mayContribute}>
            {resident ? <MessageRecorderScreen key={resident} residentId={resident} /> : <Redirect href="/messages" />}
        </RoleGuard>
    );
}
