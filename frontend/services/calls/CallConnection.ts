import type { CallSignal, IceServer } from '@carehome/contract/callSignals';
import { Mutex } from 'async-mutex';
import { inBackground } from '../runtime/Background';
import type { TrackKind, Tracks } from './CallDevices';
import { createConnection } from './CallPlatform';

// In a mesh a device encodes and uploads its picture once for each of the others.
function pictureFor(participants: number): RTCRtpEncodingParameters {
    if (participants <= 2) return { scaleResolutionDownBy: 1, maxBitrate: 1_500_000, maxFramerate: 30 };
    if (participants <= 4) return { scaleResolutionDownBy: 2, maxBitrate: 500_000, maxFramerate: 24 };
    return { scaleResolutionDownBy: 4, maxBitrate: 200_000, maxFramerate: 15 };
}

/** What a connection needs from the call that it is part of. */
export interface Mesh {
    callId: string;
    iceServers(): IceServer[];
    outgoing(): Tracks & { participants: number };
    send(signal: CallSignal): void;
}

/**
 * One try at reaching one participant. It always has a lane each way for sound and for picture, used or not, so that
 * a camera can come and go without a new offer.
 */
export class CallConnection {
    readonly incoming: Tracks = { audio: null, video: null };
    private readonly peer: RTCPeerConnection;
    private readonly turns = new Mutex();
    private readonly address;
    private closed = false;

    constructor(
        private readonly mesh: Mesh,
        to: string,
        readonly attempt: number,
        onState: (state: RTCPeerConnectionState) => void,
    ) {
        this.address = { call_id: mesh.callId, to, attempt };
        this.peer = createConnection({ iceServers: mesh.iceServers(), bundlePolicy: 'max-bundle' });
        this.peer.ontrack = ({ track }) => (this.incoming[track.kind as TrackKind] = track);
        this.peer.onconnectionstatechange = () => this.closed || onState(this.peer.connectionState);
        this.peer.onicecandidate = (event) => {
            if (!event.candidate?.candidate) return;
            const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
            mesh.send({ ...this.address, type: 'call.candidate', candidate: { candidate, sdpMid, sdpMLineIndex } });
        };
    }

    offer(): void {
        this.inTurn(async () => {
            for (const kind of ['audio', 'video']) this.peer.addTransceiver(kind, { direction: 'sendrecv' });
            await this.describe('call.offer', await this.peer.createOffer());
        });
    }

    receive(signal: CallSignal): void {
        this.inTurn(async () => {
            if (signal.type === 'call.candidate') return this.peer.addIceCandidate(signal.candidate);
            if (signal.type === 'call.answer')
                return this.peer.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
            await this.peer.setRemoteDescription({ type: 'offer', sdp: signal.sdp });
            for (const lane of this.peer.getTransceivers()) lane.direction = 'sendrecv';
            await this.describe('call.answer', await this.peer.createAnswer());
        });
    }

    /** Follows a change of camera, of microphone or in the number of participants. */
    update(): void {
        this.inTurn(() => this.feedLanes());
    }

    close(): void {
        this.closed = true;
        this.peer.close();
    }

    private async describe(type: 'call.offer' | 'call.answer', description: RTCSessionDescriptionInit): Promise<void> {
        // Sent before it is set, so that no candidate can overtake it.
        this.mesh.send({ ...this.address, type, sdp: description.sdp ?? '' });
        await this.peer.setLocalDescription(description);
        await this.feedLanes();
    }

    private async feedLanes(): Promise<void> {
        for (const { sender, receiver } of this.peer.getTransceivers()) {
            const kind = receiver.track.kind as TrackKind;
            const outgoing = this.mesh.outgoing();
            if (sender.track !== outgoing[kind]) await sender.replaceTrack(outgoing[kind]);
            if (kind === 'audio') continue;
            const parameters = sender.getParameters();
            for (const encoding of parameters.encodings) Object.assign(encoding, pictureFor(outgoing.participants));
            await sender.setParameters(parameters);
        }
    }

    /** A step that fails leaves the connection unconnected, which its link notices. */
    private inTurn(step: () => Promise<void>): void {
        inBackground(
            this.turns.runExclusive(step).catch((error: unknown) => {
                if (!this.closed) throw error;
            }),
        );
    }
}
