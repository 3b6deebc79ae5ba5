import type { ReactElement } from 'react';

import { Button, Sheet, Stack, Text } from '@/components/ui/primitives';

export type StoreOutcome = 'approve' | 'slow' | 'pending' | 'refuse' | 'cancel';

export function StoreSheet({ onClose }: { onClose: (outcome: StoreOutcome) => void }): ReactElement {
  return (
    <Sheet isOpen title="Test store" onClose={() => onClose('cancel')}>
      <Text color="muted">No money moves. Choose how the store answers.</Text>
      <Stack gap="sm">
        <Button label="Pay with test card" onPress={() => onClose('approve')} />
        <Button
          label="Answer slowly"
          detail="Takes the payment, then stalls"
          variant="outline"
          onPress={() => onClose('slow')}
        />
        <Button
          label="Leave pending"
          detail="Approved after a minute"
          variant="outline"
          onPress={() => onClose('pending')}
        />
        <Button label="Refuse" variant="dangerGhost" onPress={() => onClose('refuse')} />
      </Stack>
    </Sheet>
  );
}
