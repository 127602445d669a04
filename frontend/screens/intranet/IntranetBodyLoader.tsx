import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { ErrorState, LoadingState } from '../../components/kit/ScreenState';
import type IntranetBodyField from './IntranetBodyField';

const scripts = new QueryClient({ defaultOptions: { queries: { gcTime: 0, networkMode: 'always' } } });

/**
 * On the web the rich text library brings ProseMirror, which the diary's first load can do without.
 * A query loads it in place of `lazy`: it retries a failed download, and it mounts the editor in one synchronous step.
 * The library destroys an editor that is not mounted within a millisecond of its render, and Suspense can take longer.
 */
export function IntranetBodyLoader(props: ComponentProps<typeof IntranetBodyField>) {
    const {
        data: BodyField,
        error,
        refetch,
    } = useQuery(
        { queryKey: ['body field'], queryFn: async () => (await import('./IntranetBodyField')).default },
        scripts,
    );
    if (BodyField) return <BodyField {...props} />;
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
}
