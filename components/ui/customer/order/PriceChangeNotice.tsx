import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/primitives';
import { formatPrice } from '@/domain/format';

/** Appears when `centsPerLitre` differs from its value at mount. Remount it for another car park or grade. */
export function PriceChangeNotice({ centsPerLitre }: { centsPerLitre: number }): ReactElement | null {
  const [initialCentsPerLitre] = useState(centsPerLitre);
  if (centsPerLitre === initialCentsPerLitre) return null;
  return (
    <Banner
      message={`The price has changed from ${formatPrice(initialCentsPerLitre)} to ${formatPrice(centsPerLitre)}.`}
    />
  );
}
