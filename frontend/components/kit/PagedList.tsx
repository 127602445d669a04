import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { space } from '../../styles/scales';
import { ErrorBanner } from './Banner';
import { useScrollContent } from './Screen';
import { ErrorState, LoadingState } from './ScreenState';

interface ListState {
    items: readonly unknown[];
    loading: boolean;
    error: Error | null;
    hasMore: boolean;
    loadingMore: boolean;
    loadMore: () => void;
    refreshing: boolean;
    refresh: () => unknown;
}

type Rows<Item> =
    | { list: ListState & { items: readonly Item[] }; items?: undefined }
    /** `items` are shown in place of the list's own, such as after a search or with headings between them. */
    | { list: ListState; items: readonly Item[] };

type Props<Item> = Rows<Item> &
    Omit<FlatListProps<Item>, 'data'> & { empty: ReactElement; header?: ReactNode; ref?: Ref<FlatList<Item>> };

function Gap() {
    return <View style={{ height: space.md }} />;
}

export function PagedList<Item>({ list, items, empty, header, contentContainerStyle, ...props }: Props<Item>) {
    const content = useScrollContent();
    const rows = items ?? (list.items as readonly Item[]);
    const refresh = () => void list.refresh();

    function placeholder() {
        if (list.loading) return <LoadingState />;
        return list.error ? <ErrorState error={list.error} onRetry={refresh} /> : empty;
    }

    const staleError = rows.length > 0 && list.error;
    return (
        <FlatList
            data={rows}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[content, contentContainerStyle]}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={
                header || staleError ? (
                    <View style={{ gap: space.md, paddingBottom: space.lg }}>
                        {header}
                        <ErrorBanner error={staleError} onRetry={refresh} />
                    </View>
                ) : null
            }
            ListEmptyComponent={placeholder()}
            ListFooterComponent={list.loadingMore ? <LoadingState /> : null}
            onEndReached={() => list.hasMore && list.loadMore()}
            refreshing={list.refreshing}
            onRefresh={refresh}
            {...props}
        />
    );
}
