import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import type { Company } from '@/domain/model/carPark';

import { Badge, Banner, Button, Card, Row, Stack, Text } from '../primitives';

const STATUS_BADGES: Record<Company['status'], { label: string; tone: Tone }> = {
  pending: { label: 'In review', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Not approved', tone: 'error' },
};

interface WorkplaceCardProps {
  company: Company;
  invitation: string;
  onShareInvitation: () => void;
}

export function WorkplaceCard({ company, invitation, onShareInvitation }: WorkplaceCardProps): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="bodyStrong">{company.name}</Text>
          <Badge {...STATUS_BADGES[company.status]} />
        </Row>
        <Text variant="small" color="muted">
          {company.carParkAddress}
        </Text>
      </Stack>
      {company.status === 'rejected' && (
        <Banner tone="neutral" title="Reason" message={company.rejectionReason ?? undefined} />
      )}
      {company.status === 'approved' && (
        <>
          <Banner tone="primary" icon="people-outline" title="Invite your colleagues" message={invitation} />
          <Button label="Share invitation" icon="share-outline" onPress={onShareInvitation} />
        </>
      )}
    </Card>
  );
}
