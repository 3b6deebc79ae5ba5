import type { ReactElement } from 'react';

import { formatMobile, formatSpot } from '@/domain/format';
import { isOpenJob } from '@/domain/jobs/driverJob';
import { getDirectionsUrl } from '@/domain/jobs/jobText';
import type { Job } from '@/domain/model/job';

import { Button, ListGroup, ListRow } from '../primitives';

interface JobLocationProps {
  job: Job;
  onOpenUrl: (url: string) => void;
}

export function JobLocation({ job, onOpenUrl }: JobLocationProps): ReactElement {
  const { carPark, customer } = job;
  const spot = formatSpot(job) || 'No bay given';
  if (!isOpenJob(job)) {
    return (
      <ListGroup>
        <ListRow icon="location-outline" title={carPark.name} subtitle={spot} />
      </ListGroup>
    );
  }

  const accessNotes = [job.driverNotes, carPark.accessNotes].filter(Boolean).join('\n');
  return (
    <ListGroup>
      <ListRow icon="car-outline" title={spot} subtitle={job.notes} />
      <ListRow
        icon="location-outline"
        title={carPark.name}
        subtitle={carPark.address}
        trailing={
          <Button
            label="Map"
            accessibilityLabel={`Map directions to ${carPark.name}`}
            icon="navigate"
            variant="secondary"
            onPress={() => onOpenUrl(getDirectionsUrl(carPark))}
          />
        }
      />
      {carPark.clearanceMetres !== null && (
        <ListRow icon="swap-vertical" tone="warning" title={`${carPark.clearanceMetres} m clearance`} />
      )}
      {accessNotes !== '' && <ListRow icon="key-outline" title="Getting in" subtitle={accessNotes} />}
      {customer?.mobile ? (
        <ListRow
          icon="person-outline"
          title={customer.firstName}
          subtitle={formatMobile(customer.mobile)}
          trailing={
            <Button
              label="Call"
              accessibilityLabel={`Call ${customer.firstName}`}
              icon="call"
              variant="secondary"
              onPress={() => onOpenUrl(`tel:${customer.mobile}`)}
            />
          }
        />
      ) : null}
    </ListGroup>
  );
}
