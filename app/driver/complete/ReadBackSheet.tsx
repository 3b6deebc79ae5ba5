import type { ReactElement } from 'react';

import { GradeTag, NumberPlate } from '@/components/ui/orders';
import { Banner, Button, Card, ErrorBanner, Row, Sheet, Stack, Text } from '@/components/ui/primitives';
import { formatLitres } from '@/domain/format';
import { getLitresWarning } from '@/domain/jobs/jobText';
import type { PumpReading } from '@/domain/jobs/outboxEntry';
import type { Job } from '@/domain/model/job';

interface ReadBackSheetProps {
  job: Job;
  reading: PumpReading;
  hasPhoto: boolean;
  saveError: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReadBackSheet({
  job,
  reading,
  hasPhoto,
  saveError,
  onConfirm,
  onClose,
}: ReadBackSheetProps): ReactElement {
  const litres = formatLitres(reading.deliveredLitres);
  const litresWarning = getLitresWarning(job, reading.deliveredLitres);
  return (
    <Sheet isOpen title="Is this right?" onClose={onClose}>
      <Card tone="neutral" gap="sm">
        <Text variant="display" align="center">
          {litres}
        </Text>
        <Row gap="sm" justify="center" wrap>
          <GradeTag grade={job.car.fuelGrade} />
          <Text color="muted">into</Text>
          <NumberPlate plate={job.car.plate} />
        </Row>
        <Text variant="small" color="muted" align="center">
          {`Meter reading ${reading.meterReading}`}
        </Text>
      </Card>
      {litresWarning !== null && <Banner tone="error" icon="warning-outline" message={litresWarning} />}
      {!hasPhoto && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message="With no photo, this fill will be flagged for review."
        />
      )}
      <ErrorBanner error={saveError} />
      <Stack gap="sm">
        <Button label={`Confirm ${litres}`} icon="checkmark" size="large" onPress={onConfirm} />
        <Button label="Change it" variant="outline" size="large" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
