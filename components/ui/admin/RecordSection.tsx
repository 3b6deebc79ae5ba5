import type { ReactElement, ReactNode } from 'react';

import {
  Button,
  QueryView,
  Section,
  SkeletonList,
  Text,
  type ListQueryState,
} from '@/components/ui/primitives';

interface RecordSectionProps<Item> {
  title: string;
  query: ListQueryState<Item[]>;
  /** Without it, the section is hidden while it has no records. */
  emptyMessage?: string;
  children: (records: Item[]) => ReactNode;
}

/** A titled list inside a detail screen. */
export function RecordSection<Item>({
  title,
  query,
  emptyMessage,
  children,
}: RecordSectionProps<Item>): ReactElement | null {
  const { data, error, hasMore, isLoadingMore, loadMore } = query;
  if (!emptyMessage && !error && !data?.length) return null;
  return (
    <Section title={title}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(records) => (records.length > 0 ? children(records) : <Text color="muted">{emptyMessage}</Text>)}
      </QueryView>
      {loadMore && (hasMore || isLoadingMore) && (
        <Button
          label="Show more"
          accessibilityLabel={`Show more ${title.toLowerCase()}`}
          variant="ghost"
          size="small"
          isLoading={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </Section>
  );
}
