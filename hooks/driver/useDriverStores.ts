import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

import { useOnReconnect } from '@/hooks/useConnectivity';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { openDriverStores, type DriverStores } from '@/store/driverStores';

export const DriverStoresContext = createContext<DriverStores | null>(null);

export function useDriverStores(): DriverStores {
  const stores = useContext(DriverStoresContext);
  if (!stores) throw new Error('useDriverStores was called outside DriverStoresContext');
  return stores;
}

/** The value for DriverStoresContext. The outbox sends only while the caller is mounted. */
export function useDriverStoresState(): UseQueryResult<DriverStores> {
  const services = useServices();
  const { userId } = useSession();
  const query = useQuery({
    queryKey: ['driverStores', userId],
    queryFn: () => openDriverStores(userId, services),
    networkMode: 'always',
    staleTime: 'static',
  });
  const outbox = query.data?.outbox;

  useEffect(() => outbox?.startSending(), [outbox]);
  useOnReconnect(() => outbox?.sendPending());
  return query;
}
