import type * as Phone from './VideoPlayback';

const elementOf = ({ view }: Phone.Playback) => view?.nativeRef.current as HTMLVideoElement | undefined;

/** expo-video's own `play` leaves its promise unhandled. A refusal leaves the Play button; a fault has its own event. */
export const startPlaying: typeof Phone.startPlaying = (playback) =>
    void Promise.allSettled([elementOf(playback)?.play()]);

export const showsPicture: typeof Phone.showsPicture = (playback) => {
    const video = elementOf(playback);
    return video && video.readyState >= video.HAVE_CURRENT_DATA ? video.videoWidth > 0 : null;
};
