import type { ReactElement } from 'react';

import { Banner } from '../primitives';

export function ErrorBanner({ message }: { message: string | null | undefined }): ReactElement | null {
  return message ? <Banner tone="error" message={message} /> : null;
}
