import type { CallSignal } from '@carehome/contract/callSignals';
import { CallConnection, type Mesh } from './CallConnection';
import type { Tracks } from './CallDevices';

export type LinkStatus = 'connecting' | 'connected' | 'failed';

const CONNECT_WITHIN_MS = 20_000;
// Starting again costs an overloaded device more than finishing would, so later tries get longer.
const CONNECT_AGAIN_WITHIN_MS = 45_000;
const RECOVER_WITHIN_MS = 8000;
const RETRY_AFTER_MS = 3000;

/**
 * Keeps one other participant within reach. Only one of the two offers, so offers never cross; whatever goes wrong,
 * it offers a new connection.
 */
export class CallLink {
    status: LinkStatus = 'connecting';
    private connection?: CallConnection;
    private deadline?: ReturnType<typeof setTimeout>;

    constructor(
        private readonly mesh: Mesh,
        private readonly seatId: string,
        private readonly offers: boolean,
        private readonly onChange: () => void,
    ) {
        this.tryAgain();
    }

    incoming(): Tracks {
        return this.connection?.incoming ?? { audio: null, video: null };
    }

    receive(signal: CallSignal): void {
        if (signal.type === 'call.offer' && !this.offers) this.connect(signal.attempt);
        if (signal.attempt === this.connection?.attempt) this.connection.receive(signal);
    }

    update(): void {
        this.connection?.update();
    }

    tryAgain(): void {
        if (this.offers) this.connect((this.connection?.attempt ?? 0) + 1).offer();
        else this.giveUpIn(CONNECT_WITHIN_MS);
    }

    close(): void {
        clearTimeout(this.deadline);
        this.connection?.close();
    }

    private connect(attempt: number): CallConnection {
        this.close();
        this.connection = new CallConnection(this.mesh, this.seatId, attempt, (state) => this.follow(state));
        if (this.status === 'connected') this.show('connecting');
        this.giveUpIn(this.status === 'failed' ? CONNECT_AGAIN_WITHIN_MS : CONNECT_WITHIN_MS);
        return this.connection;
    }

    private follow(state: RTCPeerConnectionState): void {
        if (state === 'connected') {
            clearTimeout(this.deadline);
            this.show('connected');
        } else if (state === 'disconnected' && this.status === 'connected') {
            this.giveUpIn(RECOVER_WITHIN_MS);
            this.show('connecting');
        } else if (state === 'failed' || state === 'closed') {
            this.giveUpIn(RETRY_AFTER_MS);
            this.show('connecting');
        }
    }

    private giveUpIn(milliseconds: number): void {
        clearTimeout(this.deadline);
        this.deadline = setTimeout(() => {
            this.show('failed');
            this.tryAgain();
        }, milliseconds);
    }

    /** A failure stays on show through the tries that follow, until one succeeds. */
    private show(status: LinkStatus): void {
        if (this.status === 'failed' && status === 'connecting') return;
        this.status = status;
        this.onChange();
    }
}
