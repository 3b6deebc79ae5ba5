import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';
import { FUEL_GRADE_LABELS, FUEL_GRADES, mapGrades, type ByGrade } from '@/domain/model/fuel';

export function toStockValues(litres: ByGrade<number>): ByGrade<string> {
  return mapGrades((grade) => String(litres[grade]));
}

/** Edits the form's `litres` value. */
export function StockFields(): ReactElement {
  return (
    <>
      {FUEL_GRADES.map((grade) => (
        <FormTextField
          key={grade}
          name={`litres.${grade}`}
          label={FUEL_GRADE_LABELS[grade]}
          suffix="L"
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
        />
      ))}
    </>
  );
}
