import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EnrichedTextInputInstance, OnChangeStateEvent } from 'react-native-enriched-html';
import { IconButton } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

const TOGGLES = [
    { format: 'bold', icon: Bold, command: 'toggleBold' },
    { format: 'italic', icon: Italic, command: 'toggleItalic' },
    { format: 'unorderedList', icon: List, command: 'toggleUnorderedList' },
    { format: 'orderedList', icon: ListOrdered, command: 'toggleOrderedList' },
] as const satisfies { format: keyof OnChangeStateEvent; icon: LucideIcon; command: keyof EnrichedTextInputInstance }[];

interface Props {
    editor: RefObject<EnrichedTextInputInstance | null>;
    /** What applies at the cursor. */
    formats?: OnChangeStateEvent;
    onLink: () => void;
}

export function IntranetToolbar({ editor, formats, onLink }: Props) {
    const { t } = useTranslation('intranet');
    const styles = useStyles();
    return (
        <View style={styles.toolbar}>
            {TOGGLES.map(({ format, icon, command }) => {
                const active = formats?.[format].isActive ?? false;
                return (
                    <Touchable
                        key={format}
                        role="checkbox"
                        aria-label={t(`editor.${format}`)}
                        aria-checked={active}
                        onPress={() => editor.current?.[command]()}
                        style={[styles.toggle, active && styles.active]}
                    >
                        <Icon icon={icon} tone={active ? 'onAction' : 'text'} />
                    </Touchable>
                );
            })}
            <IconButton label={t('editor.link')} icon={Link} filled={formats?.link.isActive} onPress={onLink} />
        </View>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: space.xs,
        padding: space.xs,
        borderBottomWidth: 1,
        borderColor: colors.hairline,
    },
    toggle: {
        width: target,
        height: target,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    active: { backgroundColor: colors.action },
}));
