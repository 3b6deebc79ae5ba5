import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/primitives';
import { formatSpot } from '@/domain/format';
import type { ParkingSpot } from '@/domain/model/car';

export function SpotRow({ spot, onEdit }: { spot: ParkingSpot; onEdit?: () => void }): ReactElement {
  const emptyTitle = onEdit ? 'Add level and bay' : 'No level or bay given';
  return (
    <ListRow
      icon="navigate-outline"
      title={formatSpot(spot) || emptyTitle}
      subtitle={spot.notes}
      onPress={onEdit}
    />
  );
}
