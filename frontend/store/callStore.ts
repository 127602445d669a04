import { create } from 'zustand';

/** The call that the member chose to join. A link alone never sets it, so no link can turn a camera on. */
export const useCallStore = create<{ joinedId: string | null }>(() => ({ joinedId: null }));
