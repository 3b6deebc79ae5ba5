import { Linking } from 'react-native';

import { showToast } from './primitives';

/** Opens `url` in the app that handles it, such as the dialler, or reports that there is none. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('This device has no app for that.', 'error'));
}
