import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/errors';

import { Banner } from './Banner';
import type { Action } from './Button';

/** Shows the user's message for `error`, or nothing when there is no error. */
export function ErrorBanner({ error, action }: { error: unknown; action?: Action }): ReactElement | null {
  return error ? <Banner tone="error" message={getErrorMessage(error)} action={action} /> : null;
}
