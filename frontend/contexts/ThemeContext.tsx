import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useAppearanceStore } from '../store/appearanceStore';
import { palettes, type Palette, type Scheme } from '../styles/palette';
import {
    BODY_SIZE,
    RESIDENT_BODY_SIZE,
    RESIDENT_TARGET,
    TARGET,
    textSizes,
    typeScale,
    type TypeScale,
} from '../styles/scales';

const CROWDED_EMS = 14;

export interface Theme {
    scheme: Scheme;
    colors: Palette;
    type: TypeScale;
    /** The least height and width of anything that can be tapped. */
    target: number;
    residentMode: boolean;
    /** The text is so large for the window that decoration gives up its room. */
    crowded: boolean;
}

const buildTheme = (scheme: Scheme, bodySize: number, residentMode: boolean, crowded: boolean): Theme => ({
    scheme,
    colors: palettes[scheme],
    type: typeScale(bodySize),
    target: residentMode ? RESIDENT_TARGET : TARGET,
    residentMode,
    crowded,
});

const ThemeContext = createContext(buildTheme('light', BODY_SIZE, false, false));

export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ residentMode, children }: { residentMode: boolean; children: ReactNode }) {
    const { mode, textSize } = useAppearanceStore();
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = mode === 'automatic' ? systemScheme : mode;
    const { width, fontScale } = useWindowDimensions();
    const bodySize = Math.max(BODY_SIZE * textSizes[textSize], residentMode ? RESIDENT_BODY_SIZE : 0);
    const crowded = width < bodySize * fontScale * CROWDED_EMS;
    const theme = useMemo(
        () => buildTheme(scheme, bodySize, residentMode, crowded),
        [scheme, bodySize, residentMode, crowded],
    );
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}
