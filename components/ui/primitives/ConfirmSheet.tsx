import type { ReactElement } from 'react';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  error?: Error | string | null;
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
      <ErrorBanner error={error} />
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
