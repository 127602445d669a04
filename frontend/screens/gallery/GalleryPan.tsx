import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const START_DISTANCE = 12;
const TURN_DISTANCE = 60;
/** At either end the photo only gives a little. */
const RESISTANCE = 0.25;

interface Props {
    onPrevious?: () => void;
    onNext?: () => void;
    children: ReactNode;
}

export default function GalleryPan({ onPrevious, onNext, children }: Props) {
    const [shift] = useState(() => new Animated.Value(0));
    const turnFor = (distance: number) => (distance > 0 ? onPrevious : onNext);
    const swipe = Gesture.Pan()
        .withTestId('gallery-swipe')
        .runOnJS(true)
        .activeOffsetX([-START_DISTANCE, START_DISTANCE])
        .onUpdate(({ translationX }) => shift.setValue(translationX * (turnFor(translationX) ? 1 : RESISTANCE)))
        .onEnd(({ translationX }, finished) => {
            if (finished && Math.abs(translationX) >= TURN_DISTANCE) turnFor(translationX)?.();
        })
        .onFinalize(() => shift.setValue(0));
    return (
        <GestureHandlerRootView style={styles.stage}>
            <GestureDetector gesture={swipe} touchAction="pinch-zoom">
                <Animated.View style={[styles.stage, { transform: [{ translateX: shift }] }]}>{children}</Animated.View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
