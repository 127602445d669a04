import type { VideoPlayer, VideoView } from 'expo-video';

export interface Playback {
    player: VideoPlayer;
    view: VideoView | null;
    firstFrameDrawn: boolean;
}

/** So much sound without a frame means that the device has no decoder for the picture. */
const BLIND_SECONDS = 2;

export const startPlaying = ({ player }: Playback): void => player.play();

/** Null while it is too early to tell. A player that cannot decode the picture plays the sound and reports nothing. */
export function showsPicture({ player, firstFrameDrawn }: Playback): boolean | null {
    if (firstFrameDrawn) return true;
    return player.currentTime >= BLIND_SECONDS ? false : null;
}
