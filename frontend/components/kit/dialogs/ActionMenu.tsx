import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../../styles/scales';
import { Button } from '../Button';
import { Row } from '../Row';
import { Dialog } from './Dialog';

export interface MenuAction {
    label: string;
    icon: LucideIcon;
    danger?: boolean;
    onPress: () => void;
}

export function ActionMenu({ title, actions, onClose }: { title: string; actions: MenuAction[]; onClose: () => void }) {
    const { t } = useTranslation();
    return (
        <Dialog title={title} onClose={onClose}>
            <View style={{ marginHorizontal: -space.lg }}>
                {actions.map(({ label, icon, danger, onPress }) => (
                    <Row
                        key={label}
                        label={label}
                        icon={icon}
                        tone={danger ? 'alert' : 'action'}
                        trailing={null}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </View>
            <Button label={t('cancel')} variant="secondary" onPress={onClose} />
        </Dialog>
    );
}
