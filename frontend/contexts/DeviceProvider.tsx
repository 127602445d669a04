import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { startDevice } from '../services/DeviceService';
import { noteActivity } from '../services/IdleLock';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function DeviceProvider({ children }: PropsWithChildren) {
    useEffect(startDevice, []);
    return (
        <View style={styles.fill} onTouchStart={noteActivity}>
            {children}
        </View>
    );
}
