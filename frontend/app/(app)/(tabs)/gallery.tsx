import { GalleryScreen } from '../../../screens/gallery/GalleryScreen';
import { route } from '../../../screens/shell/Route';

export default route(GalleryScreen);
