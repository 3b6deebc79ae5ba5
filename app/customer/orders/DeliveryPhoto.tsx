import type { ReactElement } from 'react';

import { FuelCapPhoto } from '@/components/ui/orders';
import { QueryView, Section, Skeleton } from '@/components/ui/primitives';
import { useLiveDocument } from '@/hooks/useLiveQuery';

export function DeliveryPhoto({ photoPath }: { photoPath: string }): ReactElement {
  const photo = useLiveDocument('photos', photoPath.split('/').at(-1), { persist: false });
  return (
    <Section title="How we left it">
      <QueryView
        query={photo}
        skeleton={<Skeleton height={240} />}
        empty={{
          icon: 'image-outline',
          tone: 'neutral',
          title: 'Photo removed',
          message: 'We keep photos for 90 days.',
        }}
      >
        {({ jpegBase64 }) => <FuelCapPhoto jpegBase64={jpegBase64} />}
      </QueryView>
    </Section>
  );
}
