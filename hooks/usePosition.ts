import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Coordinates } from '@/domain/model/carPark';
import type { LocationResult } from '@/lib/services/device';

import { useServices } from './useServices';

interface DevicePosition {
  position: Coordinates | null;
  status: LocationResult['status'] | 'idle' | 'locating';
  /** Prompts for permission if needed. */
  requestPosition: () => void;
}

/** Locates the device on mount if permission is already granted, and otherwise only on request. */
export function usePosition(): DevicePosition {
  const { location } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: () => location.requestPosition(),
    networkMode: 'always',
    enabled: false,
  });

  useEffect(() => {
    async function locateIfPermitted(): Promise<void> {
      if (await location.hasPermission()) await refetch();
    }
    void locateIfPermitted();
    // The user may be returning from the phone's settings.
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void locateIfPermitted();
    });
  }, [location, refetch]);

  return {
    position: data?.status === 'granted' ? data.position : null,
    status: isFetching ? 'locating' : (data?.status ?? 'idle'),
    requestPosition: () => void refetch(),
  };
}
