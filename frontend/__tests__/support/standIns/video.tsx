import { EventEmitter } from 'node:events';
import { useMemo } from 'react';
import { View } from 'react-native';

/** Plays nothing. A test reads its `source`, and sets `status` or `currentTime` as a phone's player would. */
class Player extends EventEmitter {
    status = 'readyToPlay';
    currentTime = 0;

    constructor(source) {
        super();
        this.source = source;
    }

    addListener(name, listener) {
        this.on(name, listener);
        return { remove: () => this.off(name, listener) };
    }

    play() {
        this.emit('playingChange', { isPlaying: true });
    }

    pause() {
        this.emit('playingChange', { isPlaying: false });
    }

    seekBy(seconds) {
        this.currentTime += seconds;
    }
}

export const useVideoPlayer = (source) => useMemo(() => new Player(source), [source]);

export const VideoView = ({ ref: _ref, ...props }) => <View testID="video" source={props.player.source} {...props} />;
