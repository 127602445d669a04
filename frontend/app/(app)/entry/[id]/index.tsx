import { useLocalSearchParams } from 'expo-router';
import { DiaryEntryScreen } from '../../../../screens/diary/DiaryEntryScreen';

export default function EntryRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <DiaryEntryScreen key={id} id={id} />;
}
