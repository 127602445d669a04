import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { Ink } from '../../styles/palette';
import type { TypeScale } from '../../styles/scales';

interface Props extends TextProps {
    variant?: keyof TypeScale;
    tone?: Ink;
    bold?: boolean;
    center?: boolean;
}

const outline: Partial<Record<keyof TypeScale, TextProps & { 'aria-level': number }>> = {
    title: { role: 'heading', 'aria-level': 1 },
    heading: { role: 'heading', 'aria-level': 2 },
};

export function AppText({ variant = 'body', tone = 'text', bold, center, style, ...props }: Props) {
    const { colors, type } = useTheme();
    return (
        <Text
            {...outline[variant]}
            {...props}
            style={[
                type[variant],
                { color: colors[tone], flexShrink: 1, maxWidth: '100%' },
                bold && { fontWeight: '600' },
                center && { textAlign: 'center' },
                style,
            ]}
        />
    );
}
