import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button, type IconName } from '@/components/ui/primitives';
import type { OperationName } from '@/domain/api';

import { StaffActionSheet, type StaffActionProps } from './StaffActionSheet';

interface StaffActionButtonProps<Name extends OperationName> extends StaffActionProps<Name> {
  label: string;
  icon?: IconName;
  /** `secondary` highlights the usual choice among several. `primary` is a screen's full-size button. */
  variant?: 'primary' | 'secondary' | 'outline';
}

export function StaffActionButton<Name extends OperationName>({
  label,
  icon,
  variant = 'outline',
  initialValues,
  ...actionProps
}: StaffActionButtonProps<Name>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // Kept until the call succeeds, so that an operation that takes `requestId` treats a retry as a replay.
  const [requestId, setRequestId] = useState(randomUUID);
  return (
    <>
      <Button
        label={label}
        icon={icon}
        size={variant === 'primary' ? 'medium' : 'small'}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <StaffActionSheet
        {...actionProps}
        key={requestId}
        initialValues={{ ...initialValues, requestId }}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSuccess={() => setRequestId(randomUUID())}
      />
    </>
  );
}
