import { limits } from '@carehome/contract/limits';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { discardFile } from '../../services/media/LocalFile';
import { noteActivity } from '../../services/runtime/Activity';
import type { Recording } from '../../services/uploads/UploadFormat';
import type { CameraHandle, CameraProblem } from './MessageCameraTypes';

const TICK_MS = 250;

export type RecorderStage =
    | { name: 'camera' }
    | { name: 'recording'; seconds: number }
    | { name: 'preview'; recording: Recording; timeUp: boolean }
    | { name: 'problem'; problem: CameraProblem };

/** Takes a message from the camera to its preview. The camera's file lasts only as long as the preview. */
export function useMessageRecorder() {
    const camera = useRef<CameraHandle>(null);
    const mounted = useRef(false);
    const [stage, setStage] = useState<RecorderStage>({ name: 'camera' });
    const stop = useCallback(() => camera.current?.stop(), []);
    const fail = (problem: CameraProblem) => setStage({ name: 'problem', problem });

    useEffect(() => {
        mounted.current = true;
        return () => void (mounted.current = false);
    }, []);

    const previewed = stage.name === 'preview' ? stage.recording.uri : undefined;
    useEffect(() => (previewed ? () => discardFile(previewed) : undefined), [previewed]);

    async function start() {
        const startedAt = performance.now();
        const elapsed = () => (performance.now() - startedAt) / 1000;
        const ticker = setInterval(() => {
            noteActivity();
            setStage({ name: 'recording', seconds: Math.min(limits.videoSeconds, Math.floor(elapsed())) });
            if (elapsed() >= limits.videoSeconds) stop();
        }, TICK_MS);
        // Timers may stand still in the background, and the recording would then outrun the limit.
        const leaving = AppState.addEventListener('change', (state) => state === 'background' && stop());
        setStage({ name: 'recording', seconds: 0 });
        try {
            const recording = await camera.current?.record();
            if (recording?.size && mounted.current) {
                return setStage({ name: 'preview', recording, timeUp: elapsed() >= limits.videoSeconds });
            }
            if (recording) discardFile(recording.uri);
            fail('failed');
        } catch {
            fail('failed');
        } finally {
            clearInterval(ticker);
            leaving.remove();
        }
    }

    return { camera, stage, start, stop, fail, reset: () => setStage({ name: 'camera' }) };
}

export type MessageRecorder = ReturnType<typeof useMessageRecorder>;
