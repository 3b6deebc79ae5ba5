import { Linking } from 'react-native';

import type { Action } from './primitives';

/** For a denied permission, which the system may not prompt for again. */
export const OPEN_SETTINGS_ACTION: Action = {
  label: 'Open settings',
  onPress: () => void Linking.openSettings(),
};
