import { useLocalSearchParams } from 'expo-router';
import { MessageScreen } from '../../../screens/messages/MessageScreen';

export default function MessageRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <MessageScreen key={id} id={id} />;
}
