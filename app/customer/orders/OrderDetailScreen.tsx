import type { ReactElement } from 'react';

import { PushOffer } from '@/app/account/PushOffer';
import { DeliveryDetails } from '@/components/ui/customer/orderDetail/DeliveryDetails';
import { OrderConfirmation } from '@/components/ui/customer/orderDetail/OrderConfirmation';
import { OrderProgress } from '@/components/ui/customer/orderDetail/OrderProgress';
import { ProblemStatus } from '@/components/ui/customer/orderDetail/ProblemStatus';
import { OrderReceipt, PriceProof } from '@/components/ui/orders';
import { Button, Screen } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';
import { getEstimatedLitres } from '@/domain/orders/amounts';
import { canEditSpot, isOpenStatus } from '@/domain/orders/status';
import { useNow } from '@/hooks/useNow';

import { useReorder } from '../order/useReorder';
import { OwingBanner } from '../payments/OwingBanner';
import { useCustomerNavigation, type CustomerScreenProps } from '../routes';
import { CancelOrderButton } from './CancelOrderButton';
import { DeliveryPhoto } from './DeliveryPhoto';
import { InvoiceButton } from './InvoiceButton';
import { OrderGate } from './OrderGate';

function OrderDetail({ order, isJustPlaced }: { order: Order; isJustPlaced?: boolean }): ReactElement {
  const navigation = useCustomerNavigation();
  const { canReorder, startReorder } = useReorder();
  const now = useNow();
  const { id: orderId, status, deliveryPrice } = order;
  const isOpen = isOpenStatus(status);
  const isDelivered = status === 'delivered';
  const receipt = (
    <OrderReceipt order={order}>{order.invoiceRevision > 0 && <InvoiceButton order={order} />}</OrderReceipt>
  );

  return (
    <Screen
      title="Your order"
      subtitle={order.reference}
      footer={
        !isOpen && canReorder(order) && <Button label="Order again" onPress={() => startReorder(order)} />
      }
    >
      {order.payment.owingCents > 0 && <OwingBanner />}
      {isJustPlaced && status === 'scheduled' && <OrderConfirmation order={order} />}
      <OrderProgress order={order} now={now} />
      {isOpen && <PushOffer />}
      {isDelivered && receipt}
      <DeliveryDetails
        order={order}
        onEditSpot={canEditSpot(status) ? () => navigation.navigate('EditOrderSpot', { orderId }) : undefined}
      />
      {isOpen && <CancelOrderButton order={order} />}
      {!isDelivered && receipt}
      {isOpen && (
        <PriceProof
          price={order.quotedPrice}
          litres={getEstimatedLitres(order)}
          caption="The most you’ll pay per litre"
        />
      )}
      {deliveryPrice && (
        <PriceProof
          price={deliveryPrice}
          litres={order.deliveredLitres ?? 0}
          caption="The lower of your quote and the price at delivery"
        />
      )}
      {order.photoUrl ? <DeliveryPhoto photoPath={order.photoUrl} /> : null}
      {order.problem && <ProblemStatus problem={order.problem} />}
      {order.problem?.resolution !== null && (
        <Button
          label="Report a problem"
          icon="flag-outline"
          variant="outline"
          onPress={() => navigation.navigate('ReportProblem', { orderId })}
        />
      )}
    </Screen>
  );
}

export function OrderDetailScreen({ route }: CustomerScreenProps<'OrderDetail'>): ReactElement {
  const { orderId, isJustPlaced } = route.params;
  return (
    <OrderGate orderId={orderId}>
      {(order) => <OrderDetail order={order} isJustPlaced={isJustPlaced} />}
    </OrderGate>
  );
}
