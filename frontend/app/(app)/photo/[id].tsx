import { GalleryViewerScreen } from '../../../screens/gallery/GalleryViewerScreen';
import { route } from '../../../screens/shell/Route';

export default route(GalleryViewerScreen);
