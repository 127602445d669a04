import { View } from 'react-native';

// Follows react-native-webrtc where it differs from a browser: a refused device is left out of the stream, and
// stopping a track does not free its device.

/** What the test allows, and what the app has made. */
export const phone = { allowed: { audio: true, video: true }, tracks: [], connections: [] };

const newTrack = (kind, constraints?) => ({
    kind,
    constraints,
    enabled: true,
    released: false,
    stop() {
        this.enabled = false;
    },
    release() {
        this.released = true;
    },
});

export class MediaStream {
    constructor(private tracks) {}
    getTracks = () => this.tracks;
    toURL = () => `stream:${this.tracks[0]?.kind}`;
    release(releaseTracks = true) {
        if (releaseTracks) for (const track of this.tracks) track.release();
        this.tracks = [];
    }
}

export const mediaDevices = {
    async getUserMedia(constraints) {
        const kinds = ['audio', 'video'].filter((kind) => constraints[kind] && phone.allowed[kind]);
        if (kinds.length === 0) throw { name: 'SecurityError', message: 'Permission denied.' };
        const tracks = kinds.map((kind) => newTrack(kind, constraints[kind]));
        phone.tracks.push(...tracks);
        return new MediaStream(tracks);
    },
};

export class RTCPeerConnection {
    connectionState = 'new';
    transceivers = [];
    candidates = [];
    remoteDescription = null;
    onconnectionstatechange;
    onicecandidate;
    ontrack;

    constructor(readonly configuration) {
        phone.connections.push(this);
    }

    addTransceiver(kind) {
        const sender = {
            track: null,
            parameters: { encodings: [{}] },
            replaceTrack: async (track) => void (sender.track = track),
            getParameters: () => sender.parameters,
            setParameters: async (parameters) => void (sender.parameters = parameters),
        };
        this.transceivers.push({ sender, receiver: { track: newTrack(kind) } });
    }

    getTransceivers = () => this.transceivers;
    senderOf = (kind) => this.transceivers.find(({ receiver }) => receiver.track.kind === kind)?.sender;
    createOffer = async () => ({ type: 'offer', sdp: 'an offer' });
    createAnswer = async () => ({ type: 'answer', sdp: 'an answer' });
    addIceCandidate = async (candidate) => void this.candidates.push(candidate);
    close = () => void (this.connectionState = 'closed');

    async setLocalDescription() {
        this.onicecandidate({ candidate: { candidate: 'a candidate', sdpMid: '0', sdpMLineIndex: 0 } });
    }

    async setRemoteDescription(description) {
        this.remoteDescription = description;
        if (description.type === 'offer') for (const kind of ['audio', 'video']) this.addTransceiver(kind);
        for (const { receiver } of this.transceivers) this.ontrack({ track: receiver.track });
    }

    /** For the test, which plays the network. */
    become(state) {
        this.connectionState = state;
        this.onconnectionstatechange();
    }
}

export const RTCView = (props) => <View testID="rtc-view" {...props} />;
