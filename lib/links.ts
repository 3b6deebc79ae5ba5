import { createURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { setPendingLink } from '@/store/pendingLink';

export function getLinkPrefix(): string {
  return createURL('/');
}

function recordLink(url: string | null): void {
  const prefix = getLinkPrefix().replace(/\/+$/, '');
  if (url?.startsWith(prefix)) setPendingLink(url.slice(prefix.length));
}

/** Records the launch link and each later one, so that a link survives signing in. Returns a stop function. */
export function recordIncomingLinks(): () => void {
  recordLink(getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => recordLink(url));
  return () => subscription.remove();
}
