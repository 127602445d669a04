import {
    Pressable,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

export function Touchable({ role = 'button', style, disabled, onPress, ...props }: Props) {
    // react-native-web presses only buttons on Space, though radios, checkboxes and switches are expected to obey it.
    const keyboard = role !== 'button' && {
        onKeyDown(event: GestureResponderEvent & { key: string }) {
            if (event.key !== ' ' || disabled) return;
            event.preventDefault();
            onPress?.(event);
        },
    };
    return (
        <Pressable
            {...props}
            {...keyboard}
            role={role}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
        />
    );
}
