import type { ReactElement } from 'react';

import type { EmptyStateProps } from './EmptyState';
import { QueryView, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps {
  title: string;
  query: QueryState<unknown>;
  empty?: EmptyStateProps;
}

/** Rendered instead of a screen whose `query` is loading, has failed, is offline or is empty. */
export function QueryScreen({ title, query, empty }: QueryScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query} empty={empty} />
    </Screen>
  );
}
