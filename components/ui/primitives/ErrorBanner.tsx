import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/errors';

import { Banner } from './Banner';
import type { Action } from './Button';

/** Shows the user's message for `error`, or nothing when there is none. A string is the message itself. */
export function ErrorBanner({ error, action }: { error: unknown; action?: Action }): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={typeof error === 'string' ? error : getErrorMessage(error)}
      action={action}
    />
  );
}
