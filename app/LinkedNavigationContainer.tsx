import { getStateFromPath, NavigationContainer, type PathConfigMap } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useNavigationTheme } from '@/components/ui/navigation';
import { getLinkPrefix } from '@/lib/links';
import { usePendingLink } from '@/store/pendingLink';

export interface LinkTable<ParamList extends object> {
  initialRouteName: keyof ParamList & string;
  screens: PathConfigMap<ParamList>;
}

interface LinkedNavigationContainerProps<ParamList extends object> {
  links: LinkTable<ParamList>;
  children: ReactNode;
}

/** A navigation container that opens at the pending link, if `links` has a screen for it. */
export function LinkedNavigationContainer<ParamList extends object>({
  links,
  children,
}: LinkedNavigationContainerProps<ParamList>): ReactElement {
  const theme = useNavigationTheme();
  const pendingPath = usePendingLink((state) => state.path);
  const [initialState] = useState(() => (pendingPath ? getStateFromPath(pendingPath, links) : undefined));

  return (
    <NavigationContainer<ParamList>
      theme={theme}
      initialState={initialState}
      // The launch link arrives as the pending link, so it is not followed again after a later sign-in.
      linking={{ prefixes: [getLinkPrefix()], config: links, getInitialURL: () => null }}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
