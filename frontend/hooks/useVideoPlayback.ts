import { useVideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showsPicture, startPlaying } from '../services/media/VideoPlayback';
import { noteActivity } from '../services/runtime/Activity';

const LOOK_MS = 200;

export interface PlaybackOptions {
    uri: string;
    autoplay?: boolean;
    /** In seconds. */
    startAt?: number;
    /** Called once, when the video plays with its picture. */
    onWatched?: () => void;
    /** `position` is null if the video never showed. */
    onFailure: (position: number | null) => void;
}

/** Plays one address. Give its component the address as its key. */
export function useVideoPlayback({ uri, autoplay, startAt = 0, onWatched, onFailure }: PlaybackOptions) {
    const player = useVideoPlayer(uri);
    const view = useRef<VideoView>(null);
    const facts = useRef({ firstFrameDrawn: false, watched: false, position: startAt });
    const [showing, setShowing] = useState(false);
    const [state, setState] = useState<'paused' | 'playing' | 'ended'>('paused');
    const playback = () => ({ player, view: view.current, firstFrameDrawn: facts.current.firstFrameDrawn });

    const begin = useEffectEvent(() => autoplay && startPlaying(playback()));
    const look = useEffectEvent(() => {
        if (player.status === 'error') return onFailure(showing ? facts.current.position : null);
        if (!showing) {
            const picture = showsPicture(playback());
            if (picture === false) onFailure(null);
            if (!picture) return;
            if (startAt > 0) player.seekBy(startAt);
            setShowing(true);
        }
        if (state === 'paused') return;
        if (state === 'playing') noteActivity();
        facts.current.position = player.currentTime;
        if (!facts.current.watched) onWatched?.();
        facts.current.watched = true;
    });

    useEffect(() => {
        const subscriptions = [
            player.addListener('playToEnd', () => setState('ended')),
            player.addListener('playingChange', ({ isPlaying }) =>
                setState((was) => (isPlaying ? 'playing' : was === 'ended' ? was : 'paused')),
            ),
        ];
        const timer = setInterval(() => look(), LOOK_MS);
        begin();
        return () => {
            clearInterval(timer);
            for (const subscription of subscriptions) subscription.remove();
        };
    }, [player]);

    function toggle() {
        if (state === 'playing') return player.pause();
        if (state === 'ended') player.seekBy(-player.currentTime);
        startPlaying(playback());
    }

    const onFirstFrameRender = () => void (facts.current.firstFrameDrawn = true);
    return { viewProps: { ref: view, player, onFirstFrameRender }, showing, state, toggle };
}
