import type { ReactElement } from 'react';

import { DeliveryPhoto } from '@/app/customer/orders/DeliveryPhoto';
import { Columns } from '@/components/ui/admin/Columns';
import { DetailScreen } from '@/components/ui/admin/DetailScreen';
import { OrderSummaryCard } from '@/components/ui/admin/OrderSummaryCard';
import { PriceEvidenceTabs } from '@/components/ui/admin/PriceEvidenceTabs';
import { OrderReceipt, OrderTimeline } from '@/components/ui/orders';
import { Card, QueryView, Row, Section, Text } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';
import { getRefundableCents } from '@/domain/orders/amounts';
import { isOpenStatus } from '@/domain/orders/status';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useNow } from '@/hooks/useNow';

import { CorrectLitresButton } from '../actions/CorrectLitresButton';
import { CancelOrderButton } from '../actions/orderActions';
import { RefundButton } from '../actions/RefundButton';
import { AssignButton } from '../dispatch/AssignButton';
import type { AdminScreenProps } from '../routes';
import { InvoiceSection } from './InvoiceSection';
import { AttentionSection, AuditSection, ConflictSection, PaymentSection } from './orderSections';
import { PeopleSection } from './PeopleSection';

function OrderActions({ order }: { order: Order }): ReactElement | null {
  const isOpen = isOpenStatus(order.status);
  const isDelivered = order.status === 'delivered';
  const isRefundable = getRefundableCents(order) > 0;
  if (!isOpen && !isDelivered && !isRefundable) return null;
  return (
    <Row gap="sm" wrap>
      {isOpen && <AssignButton order={order} />}
      {isOpen && <CancelOrderButton order={order} />}
      {isDelivered && <CorrectLitresButton order={order} />}
      {isRefundable && <RefundButton order={order} />}
    </Row>
  );
}

function OrderContent({ order, hidesAttention }: { order: Order; hidesAttention?: boolean }): ReactElement {
  const now = useNow();
  return (
    <Columns>
      <>
        <OrderSummaryCard order={order} now={now}>
          <OrderActions order={order} />
        </OrderSummaryCard>
        {!hidesAttention && <AttentionSection order={order} now={now} />}
        <ConflictSection order={order} now={now} />
        {order.problem?.resolution ? (
          <Section title="Problem report">
            <Card gap="sm">
              <Text>{`“${order.problem.description}”`}</Text>
              <Text variant="small" color="muted">{`We replied: ${order.problem.resolution}`}</Text>
            </Card>
          </Section>
        ) : null}
        <OrderReceipt order={order} />
        <PaymentSection order={order} now={now} />
        <InvoiceSection order={order} now={now} />
      </>
      <>
        <PeopleSection order={order} />
        <Section title="Timeline">
          <Card>
            <OrderTimeline order={order} now={now} />
          </Card>
        </Section>
        {order.photoUrl !== null && <DeliveryPhoto photoPath={order.photoUrl} />}
        <Section title="Price evidence">
          <PriceEvidenceTabs order={order} now={now} />
        </Section>
        <AuditSection order={order} now={now} />
      </>
    </Columns>
  );
}

interface OrderDetailProps {
  orderId: string;
  isPane?: boolean;
  /** For a pane beside the attention list, which already shows the order's items. */
  hidesAttention?: boolean;
}

export function OrderDetail({ orderId, isPane, hidesAttention }: OrderDetailProps): ReactElement {
  const orderQuery = useAdminDocument('orders', orderId);
  return (
    <DetailScreen title={orderQuery.data ? `Order ${orderQuery.data.reference}` : 'Order'} isPane={isPane}>
      <QueryView
        query={orderQuery}
        empty={{
          icon: 'search-outline',
          title: 'No such order',
          message: 'Search for it by plate, email or reference.',
        }}
      >
        {(order) => <OrderContent key={order.id} order={order} hidesAttention={hidesAttention} />}
      </QueryView>
    </DetailScreen>
  );
}

export function OrderScreen({ route }: AdminScreenProps<'Order'>): ReactElement {
  return <OrderDetail orderId={route.params.orderId} />;
}
