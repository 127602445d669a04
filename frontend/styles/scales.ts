export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { field: 12, card: 16, dialog: 24, pill: 36 } as const;

export const CONTENT_WIDTH = 720;
export const FLOATING_HEIGHT = 64;

/** From this window width the tabs move to a side rail. */
export const WIDE_FROM = 840;

export const textSizes = { standard: 1, large: 1.25, larger: 1.5, largest: 2 } as const;

export const BODY_SIZE = 18;
export const RESIDENT_BODY_SIZE = 24;
export const TARGET = 48;
export const RESIDENT_TARGET = 72;

/** Sizes above the body's grow by as many points as it does, so that a title's words still fit a small phone. */
export function typeScale(bodySize: number) {
    const step = (base: number, leading: number, fontWeight: '400' | '600' | '700') => {
        const fontSize = Math.round(Math.min((base * bodySize) / BODY_SIZE, base + bodySize - BODY_SIZE));
        return { fontSize, lineHeight: Math.round(fontSize * leading), fontWeight };
    };
    return {
        title: step(24, 1.25, '700'),
        heading: step(20, 1.3, '700'),
        body: step(BODY_SIZE, 1.45, '400'),
        label: step(16, 1.35, '600'),
        caption: step(15, 1.4, '400'),
    };
}
export type TypeScale = ReturnType<typeof typeScale>;

/** Keeps lines readable on a tablet. */
export const column = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' } as const;
