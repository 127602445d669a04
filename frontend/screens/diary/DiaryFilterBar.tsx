import { category, type Category } from '@carehome/contract/entryContent';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { ChoiceChips } from '../../components/kit/Chip';
import { CATEGORY_LOOK } from '../../constants/categories';
import { useTheme } from '../../contexts/ThemeContext';
import type { DiaryFilter } from '../../services/cache/DiaryFilter';
import { formatDay } from '../../services/text/TimeFormat';

interface Props {
    filter: DiaryFilter;
    onChange(filter: DiaryFilter): void;
}

export function DiaryFilterBar({ filter, onChange }: Props) {
    const { t } = useTranslation('diary');
    const { residentMode } = useTheme();
    const options = [
        { value: 'all' as const, label: t('filter.all') },
        ...category.options.map((value) => ({
            value,
            label: t(`categories.${value}`),
            icon: CATEGORY_LOOK[value].icon,
        })),
    ];

    return (
        <>
            {!residentMode && (
                <ChoiceChips<Category | 'all'>
                    label={t('filter.category')}
                    hideLabel
                    scroll
                    options={options}
                    value={filter.category ?? 'all'}
                    onChange={(value) => onChange({ ...filter, category: value === 'all' ? undefined : value })}
                />
            )}
            {filter.until && (
                <Banner
                    tone="action"
                    icon={CalendarDays}
                    message={t('filter.until', { day: formatDay(filter.until) })}
                    action={{ label: t('filter.latest'), onPress: () => onChange({ ...filter, until: undefined }) }}
                />
            )}
        </>
    );
}
