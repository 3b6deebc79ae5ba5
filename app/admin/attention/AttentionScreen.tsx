import type { ReactElement } from 'react';

import { AttentionCard } from '@/components/ui/admin/AttentionCard';
import { ListScreen, TwoPane } from '@/components/ui/primitives';
import type { AttentionItem } from '@/domain/model/admin';
import { useAttentionItems } from '@/hooks/useAttention';
import { useNow } from '@/hooks/useNow';

import { DetailPane } from '../DetailPane';
import { useAdminNavigation } from '../routes';
import { SearchButton } from '../search/SearchButton';
import { useDetailSelection, type DetailTarget } from '../useDetailSelection';
import { AttentionActions } from './AttentionActions';

/** Null for the price feed, which has a screen of its own. */
function getDetailTarget({ kind, subjectId, orderId, userId }: AttentionItem): DetailTarget | null {
  if (kind === 'pendingCompany') return { type: 'company', id: subjectId };
  if (orderId) return { type: 'order', id: orderId };
  return userId ? { type: 'customer', id: userId } : null;
}

export function AttentionScreen(): ReactElement {
  const navigation = useAdminNavigation();
  const now = useNow();
  const items = useAttentionItems();
  const { selectedTarget, openDetail } = useDetailSelection();
  const itemCount = items.data?.length ?? 0;

  function renderItem(item: AttentionItem): ReactElement {
    const target = getDetailTarget(item);
    return (
      <AttentionCard
        item={item}
        now={now}
        isSelected={target !== null && target.id === selectedTarget?.id}
        onOpen={() => (target ? openDetail(target) : navigation.navigate('FeedHealth'))}
      >
        <AttentionActions item={item} />
      </AttentionCard>
    );
  }

  return (
    <TwoPane
      primary={
        <ListScreen
          title="Attention"
          subtitle={itemCount > 0 ? `${itemCount}${items.hasMore ? '+' : ''} to sort out` : undefined}
          action={<SearchButton />}
          query={items}
          getKey={(item) => item.id}
          renderItem={renderItem}
          empty={{
            icon: 'checkmark-done-outline',
            title: 'All clear',
            message: 'Anything that needs a decision shows up here as it happens.',
          }}
        />
      }
      secondary={<DetailPane target={selectedTarget} hidesAttention />}
    />
  );
}
