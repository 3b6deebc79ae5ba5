import type { ReactElement } from 'react';

import { ProfileScreen } from './ProfileScreen';

export function CustomerProfileScreen(): ReactElement {
  return <ProfileScreen />;
}
