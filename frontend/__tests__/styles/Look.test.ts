import { splitTabs, tabWidth } from '../../constants/tabs';
import { palettes, toneColors } from '../../styles/palette';
import { BODY_SIZE, textSizes, typeScale } from '../../styles/scales';

function luminance(hex) {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
    const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05);
}

test('contrast is measured as WCAG does', () => {
    expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
    expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
    test('keeps every text pair at 7:1', () => {
        const onGrounds = ['text', 'soft', 'action', 'alert', 'caution', 'good'].flatMap((ink) =>
            ['page', 'card', 'raised'].map((ground) => ({ ink: colors[ink], wash: colors[ground] })),
        );
        const onWashes = ['neutral', 'action', 'good', 'caution', 'alert'].map((tone) => toneColors(colors, tone));
        const pairs = [...onGrounds, ...onWashes, { ink: colors.onAction, wash: colors.action }];
        expect(pairs.filter(({ ink, wash }) => !(contrast(ink, wash) >= 7))).toEqual([]);
    });

    test.each(['page', 'card', 'raised'])('keeps an outline at 3:1 on the %s', (ground) => {
        expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
    });
});

test('no text is under 15, and the largest size doubles the body', () => {
    expect(Math.min(...Object.values(typeScale(BODY_SIZE)).map(({ fontSize }) => fontSize))).toBe(15);
    expect(typeScale(BODY_SIZE * textSizes.largest).body.fontSize).toBe(36);
});

const FAMILY = ['Diary', 'Gallery', 'Messages', 'Calls', 'Profile'];
const ADMIN = ['Diary', 'Gallery', 'Messages', 'Calls', 'Intranet', 'Admin', 'Profile'];

test.each([
    [FAMILY, 360, 15, 5],
    [FAMILY, 320, 15, 3],
    [ADMIN, 320, 20, 2],
    [ADMIN, 390, 15, 4],
    [ADMIN, 768, 15, 7],
])('of %j in %i points at size %i, %i are shown and the rest go under More', (labels, width, size, count) => {
    const tabs = labels.map((label) => ({ label }));
    const split = splitTabs(tabs, 'More', width, (label) => tabWidth(label, size));
    expect(split).toEqual({ shown: tabs.slice(0, count), overflow: tabs.slice(count) });
});
