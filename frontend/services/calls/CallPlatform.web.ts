import { inBackground } from '../runtime/Background';
import type * as phone from './CallPlatform';

export const createConnection: typeof phone.createConnection = (configuration) => new RTCPeerConnection(configuration);

export const captureTracks: typeof phone.captureTracks = async (constraints) =>
    (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();

export const releaseTrack: typeof phone.releaseTrack = (track) => track.stop();

/** A browser plays through the loudspeaker by itself. */
export const startLoudspeaker: typeof phone.startLoudspeaker = () => () => undefined;

const RING_EVERY_MS = 2500;
const CHIME_HZ = [659, 523];
const NOTE_SECONDS = 0.45;

export const startRinging: typeof phone.startRinging = () => {
    const audio = new AudioContext();
    function chime() {
        for (const [index, frequency] of CHIME_HZ.entries()) {
            const start = audio.currentTime + index * NOTE_SECONDS;
            const volume = new GainNode(audio, { gain: 0 });
            volume.gain.setValueAtTime(0.4, start).exponentialRampToValueAtTime(0.001, start + 2 * NOTE_SECONDS);
            const note = new OscillatorNode(audio, { frequency });
            note.connect(volume).connect(audio.destination);
            note.start(start);
            note.stop(start + 2 * NOTE_SECONDS);
        }
    }
    chime();
    // A page that nobody has touched yet is kept silent, and its chimes must not pile up.
    const timer = setInterval(() => audio.state === 'running' && chime(), RING_EVERY_MS);
    return () => {
        clearInterval(timer);
        inBackground(audio.close());
    };
};
