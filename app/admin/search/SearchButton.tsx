import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/primitives';

import { useAdminNavigation } from '../routes';

export function SearchButton(): ReactElement {
  const navigation = useAdminNavigation();
  return <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />;
}
