import { limits } from '@carehome/contract/limits';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_SECOND, type MessageCameraProps } from './MessageCameraTypes';

const RECORDING = {
    // An iPhone would otherwise record HEVC, of which many browsers show no picture.
    codec: 'avc1',
    maxDuration: limits.videoSeconds,
    // Leaves room for the index, which is written after the camera has stopped.
    maxFileSize: Math.floor(limits.videoBytes * 0.95),
} as const;

const askPermission = async () =>
    (await Camera.requestCameraPermissionsAsync()).granted &&
    (await Camera.requestMicrophonePermissionsAsync()).granted;

export function MessageCamera({ ref, facing, onReady, onProblem }: MessageCameraProps) {
    const camera = useRef<CameraView>(null);
    const [allowed, setAllowed] = useState(false);
    const report = useEffectEvent(onProblem);

    useEffect(() => {
        askPermission().then(
            (granted) => (granted ? setAllowed(true) : report('denied')),
            () => report('unavailable'),
        );
    }, []);

    useImperativeHandle(ref, () => ({
        async record() {
            const recorded = await camera.current?.recordAsync(RECORDING);
            if (!recorded) throw new Error('The camera gave no recording.');
            const { uri } = recorded;
            return {
                uri,
                size: new File(uri).size,
                contentType: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
            };
        },
        stop: () => camera.current?.stopRecording(),
    }));

    if (!allowed) return null;
    return (
        <CameraView
            ref={camera}
            mode="video"
            facing={facing}
            videoQuality="720p"
            videoBitrate={VIDEO_BITS_PER_SECOND}
            onCameraReady={onReady}
            onMountError={() => onProblem('unavailable')}
            style={StyleSheet.absoluteFill}
        />
    );
}
