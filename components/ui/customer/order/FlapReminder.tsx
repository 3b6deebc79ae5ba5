import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/primitives';

export function FlapReminder(): ReactElement {
  return (
    <Banner
      icon="lock-open-outline"
      title="Leave your fuel flap unlocked"
      message="We can’t open a locked flap. You don’t need to be there."
    />
  );
}
