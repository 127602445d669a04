import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from '../contexts/ThemeContext';

/** Makes a hook that gives the sheet for the active theme. Each sheet is built once, however many rows use it. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (theme: Theme) => Sheet) {
    const sheets = new WeakMap<Theme, Sheet>();
    return function useStyles(): Sheet {
        const theme = useTheme();
        const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
        sheets.set(theme, sheet);
        return sheet;
    };
}
