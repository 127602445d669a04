import { statusEndpoints } from '@carehome/contract/status';
import NetInfo from '@react-native-community/netinfo';
import { useConnectionStore, type ConnectionState } from '../../store/connectionStore';
import { inBackground } from '../runtime/Background';
import { apiContact, publicApi } from './ApiClient';
import { ApiError, isRefusal } from './ApiError';
import { backoff } from './Backoff';
import { serverOrigin } from './ServerAddress';

const PROBE_TIMEOUT_MS = 8000;
const LONGEST_WAIT_MS = 5000;

/** Whether our server answers decides between online and not. The system's word on the network only names the cause. */
class ConnectionService {
    private running = false;
    private probing = false;
    private failures = 0;
    private timer?: ReturnType<typeof setTimeout>;

    start(): () => void {
        // Left alone, netinfo asks a Google address. `probe` takes its place, since it can tell a certificate failure.
        NetInfo.configure({ reachabilityUrl: `${serverOrigin()}/api/health`, reachabilityShouldRun: () => false });
        this.running = true;
        const stops = [
            NetInfo.addEventListener(() => this.check()),
            apiContact.subscribe((answered) => (answered ? this.set('online') : this.check())),
        ];
        return () => {
            this.running = false;
            clearTimeout(this.timer);
            stops.forEach((stop) => stop());
        };
    }

    check(): void {
        if (this.running && !this.probing) inBackground(this.probe());
    }

    private async probe(): Promise<void> {
        this.probing = true;
        try {
            await publicApi.call(statusEndpoints.health, {}, { timeout: PROBE_TIMEOUT_MS });
        } catch (error) {
            // A server with a full disk can still be read.
            if (isRefusal(error, 'storage_full')) return;
            if (error instanceof ApiError && error.kind === 'certificate') this.set('certificate');
            else this.set((await NetInfo.refresh()).isConnected === false ? 'no_network' : 'no_server');
        } finally {
            this.probing = false;
        }
    }

    private set(state: ConnectionState): void {
        clearTimeout(this.timer);
        if (state === 'online') this.failures = 0;
        else if (this.running) this.timer = setTimeout(() => this.check(), backoff(this.failures++, LONGEST_WAIT_MS));
        if (state !== useConnectionStore.getState().state) useConnectionStore.setState({ state });
    }
}

export const connection = new ConnectionService();
