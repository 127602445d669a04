import { column, radius, space } from './scales';
import { themedStyles } from './themedStyles';

export const useDiaryStyles = themedStyles(({ colors, target }) => ({
    page: { gap: space.gutter },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    fill: { flex: 1 },
    filterBar: {
        ...column,
        paddingHorizontal: space.gutter,
        paddingBottom: space.sm,
        gap: space.sm,
    },
    sectionHeading: { marginTop: space.sm },

    card: { gap: space.sm, paddingBottom: space.xs },
    newCard: { borderColor: colors.action },
    pressed: { opacity: 0.7 },
    cardHeading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
    badges: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
    time: { paddingVertical: 3 },
    newMarker: {
        backgroundColor: colors.action,
        borderRadius: radius.field,
        paddingHorizontal: 10,
        paddingVertical: 3,
        overflow: 'hidden',
    },
    cardFoot: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: -space.sm },
    commentButton: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: target },
    photo: { width: '100%', maxWidth: 420, aspectRatio: 4 / 3, borderRadius: radius.field, marginBottom: space.xs },
    fullPhoto: { width: '100%', aspectRatio: 1, borderRadius: radius.field },

    notice: { fontStyle: 'italic' },
    struck: { textDecorationLine: 'line-through' },
    quote: { borderLeftWidth: 3, borderLeftColor: colors.outline, paddingLeft: space.md },
    match: { backgroundColor: colors.actionWash, color: colors.action, fontWeight: '700' },
    added: { backgroundColor: colors.goodWash, color: colors.good, textDecorationLine: 'underline' },
    removed: { backgroundColor: colors.alertWash, color: colors.alert, textDecorationLine: 'line-through' },
}));
