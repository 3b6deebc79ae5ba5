import type { ReactElement } from 'react';

import { CAPITAL_CITIES } from '@/domain/cities';

import { ChoiceCard, Stack } from '../primitives';

interface CityChoicesProps {
  value: string | null;
  onChange: (city: string) => void;
}

export function CityChoices({ value, onChange }: CityChoicesProps): ReactElement {
  return (
    <Stack role="radiogroup" aria-label="City" gap="sm">
      {CAPITAL_CITIES.map(({ name }) => (
        <ChoiceCard key={name} title={name} isSelected={name === value} onPress={() => onChange(name)} />
      ))}
    </Stack>
  );
}
