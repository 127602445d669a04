import { useCallback } from 'react';
import type * as phone from './CallMedia';

function useSource(track: MediaStreamTrack) {
    return useCallback(
        (element: HTMLMediaElement | null) => {
            if (element) element.srcObject = new MediaStream([track]);
        },
        [track],
    );
}

export const CallPicture: typeof phone.CallPicture = ({ track, fit, mirror }) => (
    <video
        ref={useSource(track)}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit, scale: mirror ? '-1 1' : 'none' }}
    />
);

/** Apart from the picture, since a video element stays silent until it has a first frame. */
export const CallSound: typeof phone.CallSound = ({ track }) => <audio ref={useSource(track)} autoPlay />;
