import { create } from 'zustand';

interface CurrentResident {
    residentId: string | null;
    choose(residentId: string | null): void;
}

/** The account service remembers each member's choice. */
export const useResidentStore = create<CurrentResident>((set) => ({
    residentId: null,
    choose: (residentId) => set({ residentId }),
}));
