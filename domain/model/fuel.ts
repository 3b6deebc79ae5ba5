export const FUEL_GRADES = ['premium95', 'premium98', 'premiumDiesel'] as const;
export type FuelGrade = (typeof FUEL_GRADES)[number];
export type ByGrade<Value> = Record<FuelGrade, Value>;

export const FUEL_GRADE_LABELS: ByGrade<string> = {
  premium95: 'Premium 95',
  premium98: 'Premium 98',
  premiumDiesel: 'Premium Diesel',
};

export function mapGrades<Value>(getValue: (grade: FuelGrade) => Value): ByGrade<Value> {
  return {
    premium95: getValue('premium95'),
    premium98: getValue('premium98'),
    premiumDiesel: getValue('premiumDiesel'),
  };
}
