import InCallManager from 'react-native-incall-manager';
import * as native from 'react-native-webrtc';

// react-native-webrtc follows the browser's interface but declares its own types. The rest of the app uses the browser's.

export const createConnection = (configuration: Pick<RTCConfiguration, 'iceServers' | 'bundlePolicy'>) =>
    new native.RTCPeerConnection(configuration) as unknown as RTCPeerConnection;

export async function captureTracks(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]> {
    const stream = await native.mediaDevices.getUserMedia(
        constraints as Parameters<typeof native.mediaDevices.getUserMedia>[0],
    );
    const tracks = stream.getTracks();
    stream.release(false);
    return tracks as unknown as MediaStreamTrack[];
}

export function releaseTrack(track: MediaStreamTrack): void {
    track.stop();
    (track as unknown as native.MediaStreamTrack).release();
}

/** Sends sound to the loudspeaker, or to a headset if there is one, until the returned function is called. */
export function startLoudspeaker(): () => void {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
}

const BUZZES = [0, 800, 1200, 800, 1200, 800];
const UNTIL_STOPPED = -1;

export function startRinging(): () => void {
    InCallManager.startRingtone('_DEFAULT_', BUZZES, 'default', UNTIL_STOPPED);
    return () => InCallManager.stopRingtone();
}
