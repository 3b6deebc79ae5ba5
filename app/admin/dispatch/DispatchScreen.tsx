import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';

import { Button, ChipGroup, Row, TwoPane, useIsWideLayout } from '@/components/ui/primitives';
import { ALL_WINDOWS } from '@/domain/dispatch/board';
import { useBoardOrders, useWindowRanges } from '@/hooks/useDispatch';

import { useAdminNavigation, type AdminTabParamList } from '../routes';
import { SearchButton } from '../search/SearchButton';
import { AreaChips, AreaScope, type AreaSelection } from '../setup/AreaScope';
import { BoardFilters } from './BoardFilters';
import { OrdersPane } from './OrdersPane';
import { RoutesPane } from './RoutesPane';

const PANE_OPTIONS = [
  { value: 'orders', label: 'Orders' },
  { value: 'routes', label: 'Routes' },
];

function DispatchBoard({ area, areas }: AreaSelection): ReactElement {
  const navigation = useAdminNavigation();
  const isWideLayout = useIsWideLayout();
  const [phonePane, setPhonePane] = useState('orders');
  const [rangeId, setRangeId] = useState(ALL_WINDOWS.id);
  const [isUnassignedOnly, setIsUnassignedOnly] = useState(false);
  const ranges = useWindowRanges(area.id);
  const filter = { range: ranges.find(({ id }) => id === rangeId) ?? ALL_WINDOWS, isUnassignedOnly };
  const orders = useBoardOrders(area.id, filter);

  const areaChips = <AreaChips area={area} areas={areas} />;
  const planButton = (
    <Button
      label="Plan now"
      icon="git-branch-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('PlanPreview', { serviceAreaId: area.id })}
    />
  );
  const frameProps = {
    title: 'Dispatch',
    subtitle: `${area.city} · Automatic planning ${area.dispatch.automatic ? 'on' : 'off'}`,
    action: <SearchButton />,
    banner: !isWideLayout && (
      <Row gap="sm" justify="space-between" wrap>
        <ChipGroup label="View" options={PANE_OPTIONS} value={phonePane} onChange={setPhonePane} />
        {planButton}
      </Row>
    ),
  };

  if (!isWideLayout && phonePane === 'routes') {
    return <RoutesPane {...frameProps} area={area} orders={orders.data} filters={areaChips} />;
  }
  return (
    <TwoPane
      primary={
        <OrdersPane
          {...frameProps}
          serviceAreaId={area.id}
          orders={orders}
          isFiltered={isUnassignedOnly || filter.range !== ALL_WINDOWS}
          filters={
            <>
              {areaChips}
              <BoardFilters
                filter={filter}
                ranges={ranges}
                onRangeChange={setRangeId}
                onUnassignedOnlyChange={setIsUnassignedOnly}
              />
            </>
          }
        />
      }
      secondary={<RoutesPane title="Routes" action={planButton} area={area} orders={orders.data} />}
    />
  );
}

export function DispatchScreen({ route }: BottomTabScreenProps<AdminTabParamList, 'Dispatch'>): ReactElement {
  return (
    <AreaScope title="Dispatch" serviceAreaId={route.params?.serviceAreaId}>
      {(selection) => <DispatchBoard {...selection} />}
    </AreaScope>
  );
}
