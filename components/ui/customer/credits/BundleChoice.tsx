import type { ReactElement } from 'react';

import { ChoiceCard, Text } from '@/components/ui/primitives';
import { formatCents, formatCount } from '@/domain/format';
import type { FeeBundle } from '@/domain/model/credit';
import { divideRoundingHalfUp } from '@/domain/money';

interface BundleChoiceProps {
  bundle: FeeBundle;
  standardFeeCents: number;
  isSelected: boolean;
  onPress: () => void;
}

export function BundleChoice({
  bundle: { fills, priceCents },
  standardFeeCents,
  isSelected,
  onPress,
}: BundleChoiceProps): ReactElement {
  const savingCents = fills * standardFeeCents - priceCents;
  return (
    <ChoiceCard
      title={`${formatCount(fills, 'fill')} for ${formatCents(priceCents)}`}
      subtitle={`${formatCents(divideRoundingHalfUp(priceCents, fills))} a fill instead of ${formatCents(standardFeeCents)}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Text variant="smallStrong" color="success">{`Save ${formatCents(savingCents)}`}</Text>
    </ChoiceCard>
  );
}
