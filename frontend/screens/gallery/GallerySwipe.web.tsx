import { lazy, Suspense } from 'react';
import type * as Phone from './GallerySwipe';

// The gesture library is over a megabyte of script, which only the viewer needs.
const GalleryPan = lazy(() => import('./GalleryPan'));

export const GallerySwipe: typeof Phone.GallerySwipe = (props) => (
    <Suspense fallback={props.children}>
        <GalleryPan {...props} />
    </Suspense>
);
