import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef } from 'react';

/** What the stand-in camera will record, and what it was last asked for. */
export const lens = { bytes: new Uint8Array(), granted: true, options: undefined, file: undefined };

const answer = async () => ({ granted: lens.granted });
export const Camera = { requestCameraPermissionsAsync: answer, requestMicrophonePermissionsAsync: answer };

export function CameraView({ ref, onCameraReady }) {
    const finish = useRef(null);
    useEffect(() => onCameraReady(), [onCameraReady]);
    useImperativeHandle(ref, () => ({
        recordAsync(options) {
            lens.options = options;
            return new Promise((resolve) => (finish.current = resolve));
        },
        stopRecording() {
            lens.file = new File(Paths.cache, 'recording.mp4');
            lens.file.write(lens.bytes);
            finish.current({ uri: lens.file.uri });
        },
    }));
    return null;
}
