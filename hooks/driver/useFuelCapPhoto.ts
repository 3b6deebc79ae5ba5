import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';

interface FuelCapPhoto {
  jpegBase64: string | null;
  isCapturing: boolean;
  isDenied: boolean;
  hasFailed: boolean;
  takePhoto: () => void;
}

/** Loads the photo in `fileName`. A new photo replaces that file, and its name is passed to `onChange`. */
export function useFuelCapPhoto(fileName: string | null, onChange: (fileName: string) => void): FuelCapPhoto {
  const { photos } = useServices();
  const file = useQuery({
    queryKey: ['photoFile', fileName],
    queryFn: fileName === null ? skipToken : () => photos.readBase64(fileName),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  const capture = useSingleFlightMutation({
    mutationFn: () => photos.takePhoto(),
    onSuccess: async (result) => {
      if (result.status !== 'saved') return;
      onChange(result.fileName);
      if (fileName) await photos.deletePhoto(fileName);
    },
  });

  return {
    jpegBase64: file.data ?? null,
    isCapturing: capture.isPending,
    isDenied: capture.data?.status === 'denied',
    hasFailed: capture.isError,
    takePhoto: () => capture.mutate(),
  };
}
