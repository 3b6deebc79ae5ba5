import type { ReactElement } from 'react';

import { Banner, Card, Text } from '@/components/ui/primitives';
import type { ProblemReport } from '@/domain/model/order';

export function ProblemStatus({ problem }: { problem: ProblemReport }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="label" color="muted">
        You reported
      </Text>
      <Text>{problem.description}</Text>
      {problem.resolution === null ? (
        <Banner message="We’re looking into it, and will reply here." />
      ) : (
        <Banner tone="success" title="Our reply" message={problem.resolution} />
      )}
    </Card>
  );
}
