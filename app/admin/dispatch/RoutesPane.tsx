import type { ReactElement, ReactNode } from 'react';

import { Banner, QueryView, Screen } from '@/components/ui/primitives';
import type { ScreenFrameProps } from '@/components/ui/primitives/ScreenFrame';
import type { Order } from '@/domain/model/order';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useRoster } from '@/hooks/useDispatch';

import { useAdminNavigation } from '../routes';
import { RouteOverview } from './RouteOverview';

interface RoutesPaneProps extends ScreenFrameProps {
  area: ServiceArea;
  orders: Order[] | undefined;
  filters?: ReactNode;
}

export function RoutesPane({ area, orders, filters, ...frameProps }: RoutesPaneProps): ReactElement {
  const navigation = useAdminNavigation();
  const roster = useRoster(area.id);
  return (
    <Screen {...frameProps}>
      {filters}
      <QueryView query={roster}>
        {(drivers) => <RouteOverview area={area} drivers={drivers} orders={orders} />}
      </QueryView>
      {roster.data?.length === 0 && (
        <Banner
          tone="warning"
          message={`${area.city} has no drivers yet.`}
          action={{ label: 'Appoint one', onPress: () => navigation.navigate('Staff') }}
        />
      )}
    </Screen>
  );
}
