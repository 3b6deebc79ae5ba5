import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, showToast } from '@/components/ui/primitives';
import { formatMobile } from '@/domain/format';

function openContactUrl(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast(failureMessage, 'error'));
}

export function CallButton({ mobile, label = 'Call' }: { mobile: string; label?: string }): ReactElement {
  const failureMessage = `This device can’t make calls. The number is ${formatMobile(mobile)}.`;
  return (
    <Button
      label={label}
      icon="call-outline"
      variant="outline"
      size="small"
      onPress={() => openContactUrl(`tel:${mobile}`, failureMessage)}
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
      onPress={() => openContactUrl(url, 'This device has no mail app.')}
    />
  );
}
