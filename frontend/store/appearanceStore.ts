import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const appearance = z.object({
    mode: z.enum(['automatic', 'light', 'dark']),
    textSize: z.enum(['standard', 'large', 'larger', 'largest']),
});
export type Appearance = z.infer<typeof appearance>;

/** Belongs to the device, not to an account, so that the sign-in screen is readable too. */
export const useAppearanceStore = create<Appearance>()(
    persist((): Appearance => ({ mode: 'automatic', textSize: 'standard' }), {
        name: 'appearance',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        merge: (stored, defaults) => appearance.safeParse(stored).data ?? defaults,
    }),
);
