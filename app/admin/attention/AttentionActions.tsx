import type { ReactElement } from 'react';

import { QueryView, Skeleton } from '@/components/ui/primitives';
import { sizes } from '@/constants/layout';
import type { AttentionItem, AttentionKind } from '@/domain/model/admin';
import type { Order } from '@/domain/model/order';
import { getRefundableCents } from '@/domain/orders/amounts';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useIsOnline } from '@/hooks/useConnectivity';

import { ConflictButtons } from '../actions/ConflictButtons';
import { CompanyDecisionButtons } from '../actions/CompanyDecisionButtons';
import { CorrectLitresButton } from '../actions/CorrectLitresButton';
import { GoodwillButton, ResolveStoreRefundButton } from '../actions/creditActions';
import { CallDriverButton, CancelOrderButton, ClearFlagButton, ReplyButton } from '../actions/orderActions';
import { ExcessLitresButtons, OwingButtons, FailedRefundButtons } from '../actions/paymentActions';
import { PollFeedButton } from '../actions/PollFeedButton';
import { RefundButton } from '../actions/RefundButton';
import { AssignButton } from '../dispatch/AssignButton';

interface OrderAttentionActionsProps {
  kind: Exclude<AttentionKind, 'feed' | 'pendingCompany' | 'storeRefund'>;
  subjectId: string;
  order: Order;
}

function OrderAttentionActions({ kind, subjectId, order }: OrderAttentionActionsProps): ReactElement {
  switch (kind) {
    case 'owing':
      return <OwingButtons order={order} />;
    case 'refundFailed':
      return <FailedRefundButtons order={order} />;
    case 'conflict':
      return <ConflictButtons order={order} conflictId={subjectId} />;
    case 'noPhoto':
    case 'clockSkew':
      return <ClearFlagButton order={order} flag={kind} />;
    case 'zeroLitres':
      return (
        <>
          <ClearFlagButton order={order} flag={kind} />
          <CorrectLitresButton order={order} />
        </>
      );
    case 'excessLitres':
      return (
        <>
          <ExcessLitresButtons order={order} />
          <CorrectLitresButton order={order} />
        </>
      );
    case 'problemReport':
      return (
        <>
          <ReplyButton order={order} />
          {getRefundableCents(order) > 0 && <RefundButton order={order} />}
          <GoodwillButton userId={order.userId} />
        </>
      );
    case 'overdue':
    case 'unacknowledged':
    case 'unplannable':
      return (
        <>
          <AssignButton order={order} />
          <CallDriverButton order={order} />
          <CancelOrderButton order={order} />
        </>
      );
  }
}

export function AttentionActions({ item }: { item: AttentionItem }): ReactElement | null {
  const { kind, subjectId, orderId } = item;
  const orderQuery = useAdminDocument('orders', orderId);
  const isOnline = useIsOnline();

  if (kind === 'feed') return <PollFeedButton variant="secondary" size="small" />;
  if (kind === 'pendingCompany') return <CompanyDecisionButtons companyId={subjectId} />;
  if (kind === 'storeRefund') return <ResolveStoreRefundButton purchaseId={subjectId} />;
  // The screen's banner already reports the offline state.
  if (!isOnline && !orderQuery.data) return null;
  return (
    <QueryView query={orderQuery} skeleton={<Skeleton width={160} height={sizes.touchTarget} />}>
      {(order) => <OrderAttentionActions kind={kind} subjectId={subjectId} order={order} />}
    </QueryView>
  );
}
