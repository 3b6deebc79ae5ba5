import type { ReactElement } from 'react';

import { ChipGroup, ChoiceCard, Stack, Stepper } from '@/components/ui/primitives';
import { formatLitres } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import type { OrderDraft } from '@/domain/orders/draft';

const PRESET_LITRES = [20, 30, 40, 50, 60];

interface AmountPickerProps {
  /** Null for a fill. */
  requestedLitres: number | null;
  maxLitres: number;
  onChange: (changes: Partial<Pick<OrderDraft, 'amountType' | 'litres'>>) => void;
}

export function AmountPicker({ requestedLitres, maxLitres, onChange }: AmountPickerProps): ReactElement {
  const presets = PRESET_LITRES.filter((litres) => litres <= maxLitres);
  return (
    <Stack gap="sm">
      <Stack role="radiogroup" aria-label="Amount" gap="sm">
        <ChoiceCard
          title="Fill the tank"
          isSelected={requestedLitres === null}
          onPress={() => onChange({ amountType: 'fill' })}
        />
        <ChoiceCard
          title="Set litres"
          isSelected={requestedLitres !== null}
          onPress={() => onChange({ amountType: 'litres' })}
        />
      </Stack>
      {requestedLitres !== null && (
        <>
          <Stepper
            label="litres"
            unit="L"
            hint={`From ${LIMITS.minOrderLitres} to ${formatLitres(maxLitres)}`}
            value={requestedLitres}
            min={LIMITS.minOrderLitres}
            max={maxLitres}
            onChange={(litres) => onChange({ litres })}
          />
          <ChipGroup
            label="Litres"
            options={presets.map((litres) => ({ value: litres, label: formatLitres(litres) }))}
            value={requestedLitres}
            onChange={(litres) => onChange({ litres })}
          />
        </>
      )}
    </Stack>
  );
}
