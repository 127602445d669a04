import { callNews, relayedSignal, type CallNews, type CallSeat, type IceServer } from '@carehome/contract/callSignals';
import type { Envelope } from '@carehome/contract/events';
import { createStore } from 'zustand';
import { socket } from '../api/SocketService';
import { noteActivity } from '../runtime/Activity';
import { inBackground } from '../runtime/Background';
import type { Mesh } from './CallConnection';
import { CallDevices, NO_MEDIA, type OwnMedia, type Tracks } from './CallDevices';
import { CallLink, type LinkStatus } from './CallLink';
import { startLoudspeaker } from './CallPlatform';

const TICK_MS = 3000;

export type Participant = CallSeat & Tracks & { status: LinkStatus };

export interface CallView {
    /** `blocked`: a device could not be opened, and the member has not yet chosen to join without it. */
    phase: 'preparing' | 'blocked' | 'joining' | 'joined' | 'refused';
    refusal: { code: string; message: string } | null;
    /** The socket is down. Sound and picture do not depend on it. */
    reconnecting: boolean;
    own: OwnMedia;
    others: Participant[];
    hadCompany: boolean;
}

/** This device's part in one call, from opening the camera to leaving. */
export class CallSession {
    readonly view = createStore<CallView>(() => ({
        phase: 'preparing',
        refusal: null,
        reconnecting: false,
        own: NO_MEDIA,
        others: [],
        hadCompany: false,
    }));
    readonly devices = new CallDevices(() => this.followDevices());
    private readonly links = new Map<string, CallLink>();
    private readonly mesh: Mesh;
    private seats: CallSeat[] = [];
    private seatId?: string;
    private iceServers: IceServer[] = [];
    private undo: (() => void)[] = [];
    private closed = false;

    constructor(private readonly callId: string) {
        this.mesh = {
            callId,
            iceServers: () => this.iceServers,
            outgoing: () => ({ ...this.devices.media, participants: this.seats.length }),
            send: (signal) => void socket.send(signal),
        };
    }

    async start(): Promise<void> {
        await this.devices.open();
        const { audio, video } = this.devices.media;
        if (audio && video) this.join();
        else this.view.setState({ phase: 'blocked' });
    }

    /** With whichever devices are open. */
    join(): void {
        if (this.closed || this.undo.length > 0) return;
        const timer = setInterval(() => this.tick(), TICK_MS);
        this.undo = [
            () => clearInterval(timer),
            socket.subscribe((message) => this.receive(message)),
            socket.onLoss(() => this.view.setState({ reconnecting: true })),
            startLoudspeaker(),
        ];
        this.view.setState({ phase: 'joining' });
        this.askForSeat();
        socket.wake();
    }

    close(): void {
        this.closed = true;
        if (this.undo.length > 0) socket.send({ type: 'call.leave', call_id: this.callId });
        for (const undo of this.undo.splice(0)) undo();
        this.followSeats([]);
        inBackground(this.devices.close());
    }

    private tick(): void {
        // Nobody touches a shared device while they talk, and it must not lock for that.
        noteActivity();
        // The seat is kept for less time than the socket's longest pause between tries.
        if (this.view.getState().reconnecting) socket.wake();
    }

    private presence() {
        const { audio, video, muted } = this.devices.media;
        return { camera: video !== null, microphone: audio !== null && !muted };
    }

    private askForSeat(): void {
        const sent = socket.send({ type: 'call.join', call_id: this.callId, seat_id: this.seatId, ...this.presence() });
        if (!sent) this.view.setState({ reconnecting: true });
    }

    private receive(message: Envelope): void {
        if (message.type === 'ready') return this.askForSeat();
        if (message.call_id !== this.callId) return;
        const news = callNews.safeParse(message).data;
        if (news) return this.hear(news);
        const signal = relayedSignal.safeParse(message).data;
        if (signal) this.links.get(signal.from)?.receive(signal);
    }

    private hear(news: CallNews): void {
        if (news.type === 'call.seats') {
            this.followSeats(news.seats);
            this.reportPresence();
        } else if (news.type === 'call.refused') {
            this.close();
            this.view.setState({ phase: 'refused', refusal: news });
        } else {
            this.takeSeat(news.seat_id, news.ice_servers);
        }
    }

    private takeSeat(seatId: string, iceServers: IceServer[]): void {
        // The others hung up on the old seat when it was freed.
        if (seatId !== this.seatId) this.followSeats([]);
        this.seatId = seatId;
        this.iceServers = iceServers;
        if (this.view.getState().reconnecting) {
            for (const link of this.links.values()) if (link.status !== 'connected') link.tryAgain();
        }
        this.view.setState({ phase: 'joined', reconnecting: false });
    }

    private followSeats(seats: CallSeat[]): void {
        const { seatId = '', links } = this;
        this.seats = seats;
        for (const [id, link] of links) {
            if (seats.some((seat) => seat.id === id)) {
                link.update();
            } else {
                link.close();
                links.delete(id);
            }
        }
        for (const { id } of seats.filter((seat) => seat.id !== seatId && !links.has(seat.id))) {
            links.set(id, new CallLink(this.mesh, id, seatId < id, () => this.showOthers()));
        }
        this.showOthers();
    }

    private followDevices(): void {
        for (const link of this.links.values()) link.update();
        this.view.setState({ own: this.devices.media });
        this.reportPresence();
    }

    private reportPresence(): void {
        const known = this.seats.find((seat) => seat.id === this.seatId);
        const { camera, microphone } = this.presence();
        if (known && (known.camera !== camera || known.microphone !== microphone)) this.askForSeat();
    }

    private showOthers(): void {
        const others = this.seats.flatMap((seat) => {
            const link = this.links.get(seat.id);
            return link ? [{ ...seat, ...link.incoming(), status: link.status }] : [];
        });
        this.view.setState(({ hadCompany }) => ({ others, hadCompany: hadCompany || others.length > 0 }));
    }
}
