import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { noteActivity } from '../services/runtime/Activity';
import { startDevice } from '../services/runtime/DeviceService';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function DeviceProvider({ children }: PropsWithChildren) {
    useEffect(startDevice, []);
    return (
        <View style={styles.fill} onTouchStart={noteActivity}>
            {children}
        </View>
    );
}
