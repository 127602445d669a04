import { create } from 'zustand';

export type ConnectionState = 'online' | 'no_network' | 'no_server' | 'certificate';

export const useConnectionStore = create<{ state: ConnectionState }>(() => ({ state: 'online' }));
