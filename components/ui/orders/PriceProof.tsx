import type { ReactElement } from 'react';

import { formatCents, formatCount, formatLitres, formatPrice } from '@/domain/format';
import type { PriceEvidence } from '@/domain/model/price';
import { calculateSavingCents } from '@/domain/orders/amounts';

import { Card, Divider, Icon, Row, Stack, Text } from '../primitives';
import { StationBars } from './StationBars';

interface PriceProofProps {
  price: PriceEvidence;
  /** The volume on which the saving is calculated. */
  litres: number;
  caption?: string;
}

function describeSaving(price: PriceEvidence, litres: number): string {
  const savingCents = calculateSavingCents(litres, price);
  return savingCents > 0
    ? `You save ${formatCents(savingCents)} on ${formatLitres(litres)} against the area average.`
    : 'Never more than the area average.';
}

export function PriceProof({ price, litres, caption }: PriceProofProps): ReactElement {
  const { centsPerLitre, avgCentsPerLitre, stations } = price;
  return (
    <Card accessibilityLabel="Price proof">
      <Stack gap="none">
        <Text variant="display">{formatPrice(centsPerLitre)}</Text>
        {caption ? (
          <Text variant="small" color="muted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {avgCentsPerLitre === null ? (
        <Text variant="small" color="muted">
          Too few nearby stations had a current price, so this is the lower of the quote and our list price.
        </Text>
      ) : (
        <>
          <StationBars
            stations={stations}
            centsPerLitre={centsPerLitre}
            avgCentsPerLitre={avgCentsPerLitre}
          />
          <Text
            variant="caption"
            color="muted"
          >{`The line is the area average: ${formatPrice(avgCentsPerLitre)} across ${formatCount(stations.length, 'station')}.`}</Text>
          <Divider />
          <Row gap="sm">
            <Icon name="shield-checkmark" color="success" />
            <Text variant="smallStrong" color="success">
              {describeSaving(price, litres)}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}
