import { useField } from 'formik';
import type { ReactElement } from 'react';

import { ChoiceCard, Field, Stack } from '@/components/ui/primitives';
import { FUEL_GRADE_LABELS, FUEL_GRADES, type ByGrade } from '@/domain/model/fuel';

const GRADE_DESCRIPTIONS: ByGrade<string> = {
  premium95: 'Petrol, for engines that take 91 or 95',
  premium98: 'Our highest octane petrol',
  premiumDiesel: 'For diesel engines only',
};

export function FuelGradeField({
  partnerBrand,
  isDisabled,
}: {
  partnerBrand: string;
  isDisabled: boolean;
}): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<string>('fuelGrade');
  return (
    <Field
      label="Fuel"
      hint={`${partnerBrand || 'Our'} premium fuels clean your engine while you drive. Not sure which? Look inside the fuel flap.`}
      error={touched ? error : undefined}
    >
      <Stack role="radiogroup" aria-label="Fuel" gap="sm">
        {FUEL_GRADES.map((grade) => (
          <ChoiceCard
            key={grade}
            title={FUEL_GRADE_LABELS[grade]}
            subtitle={GRADE_DESCRIPTIONS[grade]}
            isSelected={grade === value}
            isDisabled={isDisabled}
            onPress={() => void setValue(grade)}
          />
        ))}
      </Stack>
    </Field>
  );
}
