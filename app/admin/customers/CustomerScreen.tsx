import type { ReactElement } from 'react';

import { AuditEntryRow } from '@/components/ui/admin/AuditEntryRow';
import { Columns } from '@/components/ui/admin/Columns';
import { CallButton, EmailButton } from '@/components/ui/admin/ContactButtons';
import { DetailScreen } from '@/components/ui/admin/DetailScreen';
import { formatDeviceDateTime } from '@/components/ui/admin/formatDeviceDateTime';
import { ProfileCard } from '@/components/ui/admin/ProfileCard';
import { RecordSection } from '@/components/ui/admin/RecordSection';
import { CreditEntryRow } from '@/components/ui/customer/credits/CreditEntryRow';
import { OrderCard } from '@/components/ui/customer/OrderCard';
import { NumberPlate } from '@/components/ui/orders';
import { ListGroup, ListRow, QueryView } from '@/components/ui/primitives';
import { formatCarName } from '@/domain/format';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import type { User } from '@/domain/model/user';
import {
  useAdminDocument,
  useCustomerAuditLog,
  useCustomerCars,
  useCustomerHistory,
} from '@/hooks/useAdminRecords';
import { useNow } from '@/hooks/useNow';

import { GoodwillButton } from '../actions/creditActions';
import { useAdminNavigation, type AdminScreenProps } from '../routes';

function CustomerContent({ user }: { user: User }): ReactElement {
  const navigation = useAdminNavigation();
  const now = useNow();
  const ordersQuery = useCustomerHistory('orders', user.id);
  const creditsQuery = useCustomerHistory('creditLedger', user.id);
  const carsQuery = useCustomerCars(user.id);
  const auditQuery = useCustomerAuditLog(user.id);
  const openOrder = (orderId: string): void => navigation.navigate('Order', { orderId });

  return (
    <Columns>
      <>
        <ProfileCard user={user}>
          {user.mobile !== '' && <CallButton mobile={user.mobile} />}
          <EmailButton email={user.email} />
          {user.role === 'customer' && <GoodwillButton userId={user.id} />}
        </ProfileCard>
        <RecordSection title="Orders" query={ordersQuery} emptyMessage="No orders yet.">
          {(orders) =>
            orders.map((order) => (
              <OrderCard key={order.id} order={order} now={now} onPress={() => openOrder(order.id)} />
            ))
          }
        </RecordSection>
      </>
      <>
        <RecordSection title="Cars" query={carsQuery} emptyMessage="No cars yet.">
          {(cars) => (
            <ListGroup>
              {cars.map((car) => (
                <ListRow
                  key={car.id}
                  title={formatCarName(car)}
                  subtitle={`${car.year} · ${car.colour} · ${FUEL_GRADE_LABELS[car.fuelGrade]}`}
                  trailing={<NumberPlate plate={car.plate} size="small" />}
                />
              ))}
            </ListGroup>
          )}
        </RecordSection>
        <RecordSection title="Credit history" query={creditsQuery}>
          {(entries) => (
            <ListGroup>
              {entries.map((entry) => (
                <CreditEntryRow key={entry.id} entry={entry} onOpenOrder={openOrder} />
              ))}
            </ListGroup>
          )}
        </RecordSection>
        <RecordSection title="Staff actions" query={auditQuery}>
          {(entries) => (
            <ListGroup>
              {entries.map((entry) => (
                <AuditEntryRow
                  key={entry.id}
                  entry={entry}
                  timeLabel={formatDeviceDateTime(entry.createdAt, now)}
                />
              ))}
            </ListGroup>
          )}
        </RecordSection>
      </>
    </Columns>
  );
}

export function CustomerDetail({ userId, isPane }: { userId: string; isPane?: boolean }): ReactElement {
  return (
    <DetailScreen title="Account" isPane={isPane}>
      <QueryView
        query={useAdminDocument('users', userId)}
        empty={{
          icon: 'person-outline',
          title: 'No such account',
          message: 'Its owner may have deleted it.',
        }}
      >
        {(user) => <CustomerContent key={user.id} user={user} />}
      </QueryView>
    </DetailScreen>
  );
}

export function CustomerScreen({ route }: AdminScreenProps<'Customer'>): ReactElement {
  return <CustomerDetail userId={route.params.userId} />;
}
