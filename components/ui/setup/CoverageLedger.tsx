import type { ReactElement } from 'react';

import { Ledger } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { FUEL_GRADE_LABELS, FUEL_GRADES, type ByGrade } from '@/domain/model/fuel';
import { MIN_STATION_COUNT, STATION_RADIUS_KM } from '@/domain/prices/areaAverage';
import { listUnpricedGrades } from '@/domain/prices/coverage';

export function CoverageLedger({ stationCounts }: { stationCounts: ByGrade<number> }): ReactElement {
  const unpricedGrades = listUnpricedGrades(stationCounts);
  return (
    <Ledger
      title="Station coverage"
      rows={FUEL_GRADES.map((grade) => ({
        label: FUEL_GRADE_LABELS[grade],
        value: formatCount(stationCounts[grade], 'station'),
        color: unpricedGrades.includes(grade) ? 'error' : 'default',
      }))}
      note={`A fuel can be ordered when at least ${MIN_STATION_COUNT} stations within ${STATION_RADIUS_KM} km have a price under 24 hours old.`}
    />
  );
}
