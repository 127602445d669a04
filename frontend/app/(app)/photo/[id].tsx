import { useLocalSearchParams } from 'expo-router';
import { GalleryViewerScreen } from '../../../screens/gallery/GalleryViewerScreen';

export default function PhotoRoute() {
    const { id, resident = '' } = useLocalSearchParams<{ id: string; resident?: string }>();
    return <GalleryViewerScreen key={id} firstId={id} residentId={resident} />;
}
