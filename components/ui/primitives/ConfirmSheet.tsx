import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  isLoading,
  isDisabled,
  error,
  children,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} cancelLabel={cancelLabel} isLoading={isLoading}>
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
