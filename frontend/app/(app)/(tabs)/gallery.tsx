export { GalleryScreen as default } from '../../../screens/gallery/GalleryScreen';
