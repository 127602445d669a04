import type { Ref } from 'react';
import type { Recording } from '../../services/uploads/UploadFormat';

/** Three minutes come to about 56 MB, which a home's Wi-Fi can carry and is far below the limit. */
export const VIDEO_BITS_PER_SECOND = 2_500_000;

export type CameraProblem = 'denied' | 'unavailable' | 'failed';

export interface CameraHandle {
    /** Answers when the recording ends, for whatever reason. */
    record(): Promise<Recording>;
    stop(): void;
}

export interface MessageCameraProps {
    ref: Ref<CameraHandle>;
    facing: 'front' | 'back';
    onReady: () => void;
    onProblem: (problem: CameraProblem) => void;
}
