import type { VideoFile } from './VideoFile';
import { allElements, BLOCKS, ID, numberIn, variableInteger } from './WebmElements';

/**
 * The second at which a WebM's last frame ends. A browser's recording has no index, and mediabunny would load every
 * frame to find its end; this reads only the few bytes in front of each.
 */
export function endOfWebm(file: VideoFile): number {
    let tickSeconds = 0.001;
    let clusterTicks = 0;
    let [previous, last] = [0, 0];

    for (const element of allElements(file)) {
        if (element.id === ID.timestampScale) tickSeconds = numberIn(element) / 1e9;
        if (element.id === ID.clusterTimestamp) clusterTicks = numberIn(element);
        if (BLOCKS.includes(element.id)) {
            const track = variableInteger(element.opening);
            const ticks = clusterTicks + element.opening.readInt16BE(track.width);
            if (ticks > last) [previous, last] = [last, ticks];
        }
    }
    // The last frame is taken to last as long as the one before it.
    return (2 * last - previous) * tickSeconds;
}
