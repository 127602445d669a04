import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Card } from './Card';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
    const styles = useStyles();
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View style={styles.group}>
            {title && (
                <AppText variant="heading" tone="soft" style={styles.title}>
                    {title}
                </AppText>
            )}
            <Card style={styles.card}>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <View style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
            </Card>
        </View>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    group: { gap: space.sm },
    title: { ...type.label, paddingHorizontal: space.xs },
    card: { padding: 0, gap: 0 },
    divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.hairline },
}));
