import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button, type IconName } from '@/components/ui/primitives';
import type { OperationName } from '@/domain/api';

import { StaffActionSheet, type StaffActionProps } from './StaffActionSheet';

interface StaffActionButtonProps<Name extends OperationName> extends StaffActionProps<Name> {
  label: string;
  icon?: IconName;
  /** Highlights the usual choice among several. */
  isRecommended?: boolean;
}

export function StaffActionButton<Name extends OperationName>({
  label,
  icon,
  isRecommended,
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
        size="small"
        variant={isRecommended ? 'secondary' : 'outline'}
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
