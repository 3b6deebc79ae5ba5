import { useField } from 'formik';
import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';
import { GradeTag } from '@/components/ui/orders';
import { Banner, Card, Row, Skeleton, Stack, Text } from '@/components/ui/primitives';
import { formatPrice } from '@/domain/format';
import { FUEL_GRADE_LABELS, type FuelGrade } from '@/domain/model/fuel';
import type { AverageRange } from '@/domain/model/price';
import { parseDecimal } from '@/domain/schemas/fields';

import { FieldPair } from './FieldPair';

/** A list price this far below the average is more likely a typing error than a discount. */
const SUSPECT_DISCOUNT_CENTS = 30;

interface ListPriceCardProps {
  grade: FuelGrade;
  /** Undefined until loaded, and null when no car park has an average. */
  averages: AverageRange | null | undefined;
  isLoading: boolean;
}

function describeOutcome(listPrice: number, averages: AverageRange | null): string {
  if (Number.isNaN(listPrice)) return 'With no list price, this fuel can’t be ordered.';
  if (!averages) return 'No open car park has enough stations nearby, so this fuel can’t be ordered yet.';
  if (listPrice <= averages.lowestCentsPerLitre) return 'Customers pay the list price at every car park.';
  if (listPrice > averages.highestCentsPerLitre)
    return 'Customers pay their area average, which is lower at every car park.';
  return 'Customers pay the list price, or their area average where that is lower.';
}

export function ListPriceCard({ grade, averages, isLoading }: ListPriceCardProps): ReactElement {
  const [{ value }, { error }] = useField<string>(grade);
  const listPrice = parseDecimal(value);
  const discount = averages && !error ? averages.meanCentsPerLitre - listPrice : 0;
  return (
    <Card accessibilityLabel={FUEL_GRADE_LABELS[grade]}>
      <Row>
        <GradeTag grade={grade} />
      </Row>
      <FieldPair>
        <FormTextField
          name={grade}
          label="List price"
          aria-label={`${FUEL_GRADE_LABELS[grade]} list price`}
          suffix="c/L"
          inputMode="decimal"
        />
        <Stack accessible gap="xs" align="flex-end">
          <Text variant="small" color="muted">
            Area average
          </Text>
          {isLoading ? (
            <Skeleton width={96} height={25} />
          ) : (
            <Text variant="heading">{averages ? formatPrice(averages.meanCentsPerLitre) : '–'}</Text>
          )}
          {averages && (
            <Text variant="caption" color="muted" align="right">
              {averages.lowestCentsPerLitre.toFixed(1)}–{averages.highestCentsPerLitre.toFixed(1)} by car park
            </Text>
          )}
        </Stack>
      </FieldPair>
      {averages !== undefined && !error && (
        <Text variant="small" color="muted">
          {describeOutcome(listPrice, averages)}
        </Text>
      )}
      {discount >= SUSPECT_DISCOUNT_CENTS && (
        <Banner
          tone="warning"
          message={`That’s ${formatPrice(discount)} below the average. Check it before you save.`}
        />
      )}
    </Card>
  );
}
