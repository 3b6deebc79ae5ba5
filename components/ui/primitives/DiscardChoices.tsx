import type { ReactElement } from 'react';

import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you’ve entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface DiscardChoicesProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardChoices({ onDiscard, onKeep }: DiscardChoicesProps): ReactElement {
  return (
    <>
      <Text role="alert" aria-live="polite" color="muted">
        {DISCARD_PROMPT.message}
      </Text>
      <Stack gap="sm">
        <Button label={DISCARD_PROMPT.confirmLabel} variant="danger" onPress={onDiscard} />
        <Button label={DISCARD_PROMPT.cancelLabel} variant="outline" onPress={onKeep} />
      </Stack>
    </>
  );
}
