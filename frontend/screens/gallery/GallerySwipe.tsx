export { default as GallerySwipe } from './GalleryPan';
