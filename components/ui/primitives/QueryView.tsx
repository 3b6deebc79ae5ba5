import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from './Banner';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { OfflineContext } from './OfflineContext';
import { SkeletonList } from './Skeleton';

export interface QueryState<Data> {
  /** `undefined` until a result is known; `null` for a document that does not exist. */
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** The paging fields are absent for a list that loads all at once. */
export interface ListQueryState<Items> extends QueryState<Items> {
  hasMore?: boolean;
  isLoadingMore?: boolean;
  loadMore?: () => void;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown when `data` is `null` or an empty array. */
  empty?: EmptyStateProps;
  children?: (data: NonNullable<Data>) => ReactNode;
}

/** Renders the loading, failed, offline, empty or loaded state of `query`, each visibly distinct. */
export function QueryView<Data>({ query, skeleton, empty, children }: QueryViewProps<Data>): ReactNode {
  const isOffline = useContext(OfflineContext);
  const { data, error } = query;
  const retry = { label: 'Try again', onPress: () => void query.refetch() };

  if (data === undefined) {
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Not available offline"
          message="This will load as soon as you’re back online."
        />
      );
    }
    if (error) return <Banner tone="error" message="We couldn’t load this." action={retry} />;
    return (
      <View accessible role="progressbar" aria-label="Loading">
        {skeleton ?? <SkeletonList />}
      </View>
    );
  }

  const isEmpty = data === null || (Array.isArray(data) && data.length === 0);
  return (
    <>
      {Boolean(error) && !isOffline && (
        <Banner tone="error" message="We couldn’t refresh this, so it may be out of date." action={retry} />
      )}
      {isEmpty && empty ? <EmptyState {...empty} /> : data !== null && children?.(data)}
    </>
  );
}
