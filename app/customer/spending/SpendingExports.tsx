import type { ReactElement } from 'react';

import { Button, ErrorBanner, ListGroup, ListRow, QueryView, Section } from '@/components/ui/primitives';
import { formatCarName } from '@/domain/format';
import { useCarsIncludingDeleted } from '@/hooks/useCars';
import { useSpendingExport } from '@/hooks/useSpending';

/** Lists deleted cars too, because the fills of a car that was sold still belong in a tax return. */
export function SpendingExports({ startYear }: { startYear: number }): ReactElement {
  const cars = useCarsIncludingDeleted();
  const csvExport = useSpendingExport();
  return (
    <Section title="Every fill, for tax time">
      <QueryView query={cars}>
        {(loadedCars) => (
          <ListGroup>
            {loadedCars.map((car) => (
              <ListRow
                key={car.id}
                title={formatCarName(car)}
                subtitle={car.deletedAt === null ? car.plate : `${car.plate} · Deleted`}
                trailing={
                  <Button
                    label="CSV"
                    accessibilityLabel={`Export CSV for ${car.plate}`}
                    icon="share-outline"
                    variant="secondary"
                    size="small"
                    isLoading={csvExport.isPending && csvExport.variables.carId === car.id}
                    onPress={() => csvExport.mutate({ carId: car.id, startYear })}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <ErrorBanner error={csvExport.error} />
    </Section>
  );
}
