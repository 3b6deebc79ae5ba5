import type { ReactElement } from 'react';

import { Wordmark } from '@/components/ui/brand/Wordmark';
import { Screen } from '@/components/ui/primitives';

export function AuthNavigator(): ReactElement {
  return <Screen header={<Wordmark />} />;
}
