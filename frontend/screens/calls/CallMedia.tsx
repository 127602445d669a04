import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack as NativeTrack } from 'react-native-webrtc';

interface PictureProps {
    track: MediaStreamTrack;
    fit: 'cover' | 'contain';
    mirror: boolean;
    /** Android draws video on surfaces of its own, which must be told when one lies over another. */
    raised: boolean;
}

export function CallPicture({ track, fit, mirror, raised }: PictureProps) {
    const stream = useMemo(() => new MediaStream([track as unknown as NativeTrack]), [track]);
    useEffect(() => () => stream.release(false), [stream]);
    return (
        <RTCView
            streamURL={stream.toURL()}
            objectFit={fit}
            mirror={mirror}
            zOrder={Number(raised)}
            style={StyleSheet.absoluteFill}
        />
    );
}

/** A phone plays incoming sound by itself. */
export const CallSound: (props: { track: MediaStreamTrack }) => ReactNode = () => null;
