import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/primitives';
import type { Tone } from '@/constants/theme';
import type { Company } from '@/domain/model/carPark';

const STATUS_BADGES: Record<Company['status'], { label: string; tone: Tone }> = {
  pending: { label: 'To decide', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
};

export function CompanyStatusBadge({ status }: { status: Company['status'] }): ReactElement {
  return <Badge {...STATUS_BADGES[status]} />;
}
