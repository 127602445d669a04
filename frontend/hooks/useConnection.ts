import { useConnectionStore, type ConnectionState } from '../store/connectionStore';

export function useConnection(): { state: ConnectionState; online: boolean } {
    const state = useConnectionStore((connection) => connection.state);
    return { state, online: state === 'online' };
}
