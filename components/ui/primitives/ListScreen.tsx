import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import type { EmptyStateProps } from './EmptyState';
import { QueryView, type ListQueryState } from './QueryView';
import { ScreenFrame, useScreenBodyStyle, type ScreenFrameProps } from './ScreenFrame';
import { SkeletonList } from './Skeleton';
import { Divider, Stack } from './Stack';

interface ListScreenProps<Item> extends ScreenFrameProps {
  query: ListQueryState<readonly Item[]>;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  /** Scrolls with the list, and stays visible in every state of `query`. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  skeleton?: ReactNode;
  empty?: EmptyStateProps;
  /** Separates items with lines instead of gaps, for `ListRow` items. */
  hasDividers?: boolean;
}

/** A screen whose body is a virtualised list. Reaching its end loads the next page of `query`. */
export function ListScreen<Item>({
  query,
  renderItem,
  getKey,
  listHeader,
  listFooter,
  skeleton,
  empty,
  hasDividers,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const bodyStyle = useScreenBodyStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        tabIndex={0}
        data={query.data}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={!hasDividers && styles.item}>{renderItem(item, index)}</View>
        )}
        ItemSeparatorComponent={hasDividers ? Divider : undefined}
        ListHeaderComponent={
          <Stack gap="lg" style={Boolean(listHeader ?? query.error) && styles.item}>
            {listHeader}
            <QueryView query={query} skeleton={skeleton} empty={empty} />
          </Stack>
        }
        ListFooterComponent={
          <Stack>
            {query.isLoadingMore && <SkeletonList rowCount={1} />}
            {listFooter}
          </Stack>
        }
        onEndReached={query.loadMore}
        onEndReachedThreshold={0.5}
        // Android would close a row's open sheet when the keyboard pushes that row out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyStyle}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({ item: { paddingBottom: spacing.md } }));
