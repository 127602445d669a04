import { useTranslation } from 'react-i18next';
import { Card } from '../../components/kit/Card';
import { ChoiceChips } from '../../components/kit/Chip';
import { appearance, useAppearanceStore } from '../../store/appearanceStore';
import { space } from '../../styles/scales';

export function ProfileAppearance() {
    const { t } = useTranslation('profile');
    const { mode, textSize } = useAppearanceStore();
    return (
        <Card style={{ gap: space.gutter }}>
            <ChoiceChips
                label={t('theme.label')}
                options={appearance.shape.mode.options.map((value) => ({ value, label: t(`theme.${value}`) }))}
                value={mode}
                onChange={(value) => useAppearanceStore.setState({ mode: value })}
            />
            <ChoiceChips
                label={t('textSize.label')}
                options={appearance.shape.textSize.options.map((value) => ({ value, label: t(`textSize.${value}`) }))}
                value={textSize}
                onChange={(value) => useAppearanceStore.setState({ textSize: value })}
            />
        </Card>
    );
}
