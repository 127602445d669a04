import { category, type Category } from '@carehome/contract/diary';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChoiceChips } from '../../components/ChoiceChips';
import { SearchPill } from '../../components/SearchPill';
import { CATEGORY_LOOK } from '../../constants/categories';
import type { DiaryFilter } from '../../services/DiaryFilter';
import { formatDay } from '../../services/TimeFormat';
import { useDiaryStyles } from '../../styles/diaryStyles';

interface Props {
    filter: DiaryFilter;
    onChange(filter: DiaryFilter): void;
}

export function DiaryFilterBar({ filter, onChange }: Props) {
    const { t } = useTranslation('diary');
    const styles = useDiaryStyles();
    const options = [
        { value: 'all' as const, label: t('filter.all') },
        ...category.options.map((value) => ({
            value,
            label: t(`categories.${value}`),
            icon: CATEGORY_LOOK[value].icon,
        })),
    ];

    return (
        <View style={styles.filterBar}>
            {filter.q !== undefined && (
                <SearchPill
                    label={t('filter.search')}
                    value={filter.q}
                    onChangeText={(q) => onChange({ ...filter, q })}
                    autoFocus
                />
            )}
            <ChoiceChips<Category | 'all'>
                label={t('filter.category')}
                hideLabel
                scroll
                options={options}
                value={filter.category ?? 'all'}
                onChange={(value) => onChange({ ...filter, category: value === 'all' ? undefined : value })}
            />
            {filter.until && (
                <Banner
                    tone="action"
                    icon={CalendarDays}
                    message={t('filter.until', { day: formatDay(filter.until) })}
                    action={{ label: t('filter.latest'), onPress: () => onChange({ ...filter, until: undefined }) }}
                />
            )}
        </View>
    );
}
