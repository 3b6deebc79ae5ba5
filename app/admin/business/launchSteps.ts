import type { LaunchStep } from '@/components/ui/admin/LaunchChecklistCard';
import type { AreaReadiness, LaunchChecklist } from '@/domain/api/reports';

import type { AdminNavigation } from '../routes';

function isAreaReady(area: AreaReadiness): boolean {
  return area.hasCarParks && area.hasListPrices && area.hasDriver && area.isActive;
}

/** The first area with a step still to do, or else any area. */
export function findLaunchingArea({ areas }: LaunchChecklist): AreaReadiness | undefined {
  return areas.find((area) => !isAreaReady(area)) ?? areas[0];
}

export function listLaunchSteps(checklist: LaunchChecklist, navigation: AdminNavigation): LaunchStep[] {
  const area = findLaunchingArea(checklist);

  /** Undefined until an area exists. */
  function createAreaLink(screen: 'CarParkImport' | 'ListPrices' | 'ServiceArea'): LaunchStep['onPress'] {
    return area && (() => navigation.navigate(screen, { serviceAreaId: area.serviceAreaId }));
  }

  return [
    {
      title: 'Enter business details',
      subtitle: 'Invoices need a seller and an ABN',
      isDone: checklist.hasBusinessDetails,
      onPress: () => navigation.navigate('BusinessSettings'),
    },
    {
      title: 'Add a city',
      subtitle: 'Its boundary, time zone and hours',
      isDone: area !== undefined,
      onPress: createAreaLink('ServiceArea') ?? (() => navigation.navigate('ServiceArea')),
    },
    {
      title: 'Import car parks',
      subtitle: 'Where customers can order',
      isDone: area?.hasCarParks ?? false,
      onPress: createAreaLink('CarParkImport'),
    },
    {
      title: 'Check the price feed',
      subtitle: 'Quotes need today’s station prices',
      isDone: checklist.hasCurrentFeed,
      onPress: () => navigation.navigate('FeedHealth'),
    },
    {
      title: 'Set list prices',
      subtitle: 'A fuel with no price can’t be ordered',
      isDone: area?.hasListPrices ?? false,
      onPress: createAreaLink('ListPrices'),
    },
    {
      title: 'Appoint a driver',
      subtitle: 'They sign up first, then you add them',
      isDone: area?.hasDriver ?? false,
      onPress: () => navigation.navigate('Staff'),
    },
    {
      title: 'Open for orders',
      subtitle: 'Customers can order as soon as you do',
      isDone: area?.isActive ?? false,
      onPress: createAreaLink('ServiceArea'),
    },
  ];
}
