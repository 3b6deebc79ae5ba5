import type { ReactElement } from 'react';

import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { Button } from '@/components/ui/primitives';

export function CallButton({ mobile, label = 'Call' }: { mobile: string; label?: string }): ReactElement {
  return (
    <Button
      label={label}
      icon="call-outline"
      variant="outline"
      size="small"
      onPress={() => openExternalUrl(`tel:${mobile}`)}
    />
  );
}

export function EmailButton({ email }: { email: string }): ReactElement {
  // An address may contain "?" or "&", which would otherwise add headers to the link.
  const url = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return (
    <Button
      label="Email"
      icon="mail-outline"
      variant="outline"
      size="small"
      onPress={() => openExternalUrl(url)}
    />
  );
}
