import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { CarCard } from '@/components/ui/customer/cars/CarCard';
import { HomeHeader } from '@/components/ui/customer/home/HomeHeader';
import { OpenOrderHero } from '@/components/ui/customer/home/OpenOrderHero';
import { TaglineHero } from '@/components/ui/customer/home/TaglineHero';
import {
  Banner,
  Button,
  QueryView,
  Screen,
  Section,
  Skeleton,
  SkeletonList,
  Stack,
} from '@/components/ui/primitives';
import { radii } from '@/constants/layout';
import { useCars } from '@/hooks/useCars';
import { useUnreadCount } from '@/hooks/useNotifications';
import { useNow } from '@/hooks/useNow';
import { useOpenOrders } from '@/hooks/useOrders';
import { useOrderingRestriction } from '@/hooks/useOrderSelection';
import { useProfile } from '@/hooks/useProfile';

import { OwingBanner } from '../payments/OwingBanner';
import { useCustomerNavigation } from '../routes';
import { RecentFills } from './RecentFills';

export function HomeScreen(): ReactElement {
  const navigation = useCustomerNavigation();
  const profile = useProfile();
  const unreadCount = useUnreadCount();
  const openOrders = useOpenOrders();
  const cars = useCars();
  const restriction = useOrderingRestriction();
  const now = useNow();
  const addCar = { label: 'Add car', onPress: () => navigation.navigate('AddCar') };
  const openCredits = (): void => navigation.navigate('Tabs', { screen: 'Credits' });

  return (
    <Screen
      header={
        <HomeHeader
          profile={profile}
          unreadCount={unreadCount}
          onOpenCredits={openCredits}
          onOpenNotifications={() => navigation.navigate('Notifications')}
        />
      }
    >
      <OwingBanner />
      <QueryView query={openOrders} skeleton={<Skeleton height={168} radius={radii.hero} />}>
        {(orders) =>
          orders.length === 0 ? (
            <TaglineHero />
          ) : (
            sortBy(orders, 'windowStart').map((order) => (
              <OpenOrderHero
                key={order.id}
                order={order}
                now={now}
                onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
              />
            ))
          )
        }
      </QueryView>
      <Stack gap="sm">
        <Button
          label="Order fuel"
          icon="water"
          detail={restriction ?? undefined}
          isDisabled={restriction !== null}
          onPress={() => navigation.navigate('OrderFuel')}
        />
        <Button label="Buy fee bundle" icon="ticket-outline" variant="outline" onPress={openCredits} />
      </Stack>
      <QueryView
        query={cars}
        skeleton={<SkeletonList rowCount={1} />}
        empty={{
          icon: 'car-sport-outline',
          title: 'No cars yet',
          message: 'Add yours, and we’ll fill it where it’s parked.',
          action: addCar,
        }}
      >
        {(loadedCars) => (
          <Section title="Your cars" action={addCar}>
            {loadedCars.map((car) => (
              <CarCard
                key={car.id}
                car={car}
                onPress={() => navigation.navigate('EditCar', { carId: car.id })}
              />
            ))}
          </Section>
        )}
      </QueryView>
      {!profile.emailVerified && (
        <Banner
          icon="mail-outline"
          message="Confirm your email so we can send your tax invoices."
          action={{ label: 'Confirm email', onPress: () => navigation.navigate('ConfirmEmail') }}
        />
      )}
      <RecentFills now={now} />
    </Screen>
  );
}
