import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/scales';

/** A row that wraps, for badges, chips and compact buttons. */
export function Cluster({ style, ...props }: ViewProps) {
    return <View {...props} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
    cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
