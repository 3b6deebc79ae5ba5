import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, DISCARD_PROMPT } from '../primitives';

interface DiscardGuardProps {
  /** With Formik, pass `dirty && !isSubmitting`, so that navigating from `onSubmit` is not intercepted. */
  isDirty: boolean;
}

/** Asks for confirmation before navigation removes a screen that has unsaved input. */
export function DiscardGuard({ isDirty }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      {...DISCARD_PROMPT}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
