import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmSheet, DISCARD_PROMPT } from '../primitives';

interface DiscardGuardProps {
  isDirty: boolean;
  isSubmitting: boolean;
}

/**
 * Asks for confirmation before navigation removes a screen that has unsaved input. During a submission the
 * navigation is deferred: it proceeds if the input was saved, and needs the confirmation if it was not.
 */
export function DiscardGuard({ isDirty, isSubmitting }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (blockedAction && !isDirty) navigation.dispatch(blockedAction);
  }, [blockedAction, isDirty, navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && isDirty && !isSubmitting}
      {...DISCARD_PROMPT}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
