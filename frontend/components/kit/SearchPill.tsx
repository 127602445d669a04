import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { noteActivity } from '../../services/runtime/Activity';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface Props {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    autoFocus?: boolean;
}

export function SearchPill({ label, ...input }: Props) {
    const { t } = useTranslation();
    const { colors, scheme, crowded } = useTheme();
    const styles = useStyles();
    return (
        <View style={styles.pill}>
            <TextInput
                {...input}
                onChange={noteActivity}
                role="searchbox"
                aria-label={label}
                placeholder={crowded ? t('search') : label}
                placeholderTextColor={colors.soft}
                keyboardAppearance={scheme}
                enterKeyHint="search"
                autoCorrect={false}
                autoCapitalize="none"
                style={[styles.input, input.value === '' && { paddingRight: space.md }]}
            />
            <View style={styles.leading}>
                <Icon icon={Search} />
            </View>
            {input.value !== '' && (
                <View style={styles.trailing}>
                    <IconButton label={t('clearSearch')} icon={X} onPress={() => input.onChangeText('')} />
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors, type, target }) => ({
    pill: { justifyContent: 'center' },
    input: {
        minHeight: target,
        paddingHorizontal: target,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.raised,
        color: colors.text,
        fontSize: type.body.fontSize,
    },
    leading: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
    trailing: { position: 'absolute', right: 0 },
}));
