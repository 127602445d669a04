const light = {
    page: '#f8f9fb',
    card: '#ffffff',
    raised: '#e8ecf2',
    text: '#111827',
    soft: '#414b5a',
    action: '#1e40af',
    onAction: '#ffffff',
    actionWash: '#e3edfe',
    alert: '#991b1b',
    alertWash: '#fef2f2',
    caution: '#78350f',
    cautionWash: '#fffbeb',
    good: '#14532d',
    goodWash: '#f0fdf4',
    outline: '#6b7280',
    hairline: '#d9dee7',
    scrim: 'rgba(13, 17, 27, 0.55)',
    shadow: 'rgba(13, 17, 27, 0.25)',
};

export type Palette = typeof light;

const dark: Palette = {
    page: '#0d111b',
    card: '#141927',
    raised: '#1e2d4a',
    text: '#ffffff',
    soft: '#b6c2d2',
    action: '#93c5fd',
    onAction: '#0d111b',
    actionWash: '#182b52',
    alert: '#fecaca',
    alertWash: '#5f1717',
    caution: '#fbbf24',
    cautionWash: '#1a2340',
    good: '#86efac',
    goodWash: '#0f3520',
    outline: '#7c8aa0',
    hairline: '#28334b',
    scrim: 'rgba(0, 0, 0, 0.7)',
    shadow: 'rgba(0, 0, 0, 0.5)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export type Tone = 'neutral' | 'action' | 'good' | 'caution' | 'alert';

/** The palette's colours that text and icons may take. */
export type Ink = 'text' | 'soft' | 'onAction' | Exclude<Tone, 'neutral'>;

export const inkOf = (tone: Tone): Ink => (tone === 'neutral' ? 'soft' : tone);

export const toneColors = (colors: Palette, tone: Tone) => ({
    ink: colors[inkOf(tone)],
    wash: tone === 'neutral' ? colors.raised : colors[`${tone}Wash`],
});
