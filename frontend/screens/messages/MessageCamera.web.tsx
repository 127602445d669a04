import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { Recording } from '../../services/uploads/UploadFormat';
import type * as Phone from './MessageCamera';
import { VIDEO_BITS_PER_SECOND } from './MessageCameraTypes';

/** Best first. H.264 with AAC plays on every phone; a browser that offers none of these picks its own. */
const FORMATS = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/mp4;codecs=avc1,opus', 'video/webm;codecs=vp8,opus'];

const release = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function recordingOf(recorder: MediaRecorder): Promise<Recording> {
    const pieces: Blob[] = [];
    recorder.ondataavailable = ({ data }) => pieces.push(data);
    // With no time slice, the browser can write the length and the index that seeking needs.
    recorder.start();
    return new Promise((resolve) => {
        recorder.onstop = () => {
            const whole = new Blob(pieces, { type: pieces[0]?.type });
            resolve({ uri: URL.createObjectURL(whole), size: whole.size, contentType: whole.type });
        };
    });
}

export const MessageCamera: typeof Phone.MessageCamera = function MessageCamera({ ref, facing, onReady, onProblem }) {
    const video = useRef<HTMLVideoElement>(null);
    const recorder = useRef<MediaRecorder>(null);
    const report = useEffectEvent(onProblem);

    useEffect(() => {
        let wanted = true;
        let opened: MediaStream | undefined;
        const picture = { facingMode: facing === 'front' ? 'user' : 'environment', width: 1280, height: 720 };
        navigator.mediaDevices.getUserMedia({ video: picture, audio: true }).then(
            (stream) => {
                opened = stream;
                if (wanted && video.current) video.current.srcObject = stream;
                else release(stream);
            },
            (error: Error) => wanted && report(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
        );
        return () => {
            wanted = false;
            if (opened) release(opened);
        };
    }, [facing]);

    useImperativeHandle(ref, () => ({
        async record() {
            recorder.current = new MediaRecorder(video.current?.srcObject as MediaStream, {
                mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
                videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
            });
            return recordingOf(recorder.current);
        },
        stop: () => recorder.current?.stop(),
    }));

    const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
    return (
        <video
            ref={video}
            autoPlay
            muted
            playsInline
            aria-hidden
            onLoadedMetadata={onReady}
            style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', transform }}
        />
    );
};
