import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  Card,
  Decoration,
  IconButton,
  IconTile,
  Row,
  Stack,
  Text,
} from '@/components/ui/primitives';
import { formatCard } from '@/domain/format';
import type { Card as PaymentCard } from '@/domain/model/user';

interface PaymentCardRowProps {
  card: PaymentCard;
  isDefault: boolean;
  isBecomingDefault: boolean;
  onMakeDefault: () => void;
  onRemove: () => void;
}

export function PaymentCardRow({
  card,
  isDefault,
  isBecomingDefault,
  onMakeDefault,
  onRemove,
}: PaymentCardRowProps): ReactElement {
  const cardLabel = formatCard(card);
  const expiry = `${String(card.expiryMonth).padStart(2, '0')}/${String(card.expiryYear).slice(-2)}`;
  return (
    <Card accessibilityLabel={cardLabel}>
      <Row>
        <Decoration>
          <IconTile icon="card-outline" tone={isDefault ? 'primary' : 'neutral'} />
        </Decoration>
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{cardLabel}</Text>
          <Row gap="sm" wrap>
            <Text variant="small" color="muted">{`Expires ${expiry}`}</Text>
            {isDefault && <Badge label="Default" tone="primary" />}
          </Row>
        </Stack>
        <IconButton icon="trash-outline" label={`Remove ${cardLabel}`} onPress={onRemove} />
      </Row>
      {!isDefault && (
        <Button
          label="Make default"
          variant="secondary"
          size="small"
          isLoading={isBecomingDefault}
          onPress={onMakeDefault}
        />
      )}
    </Card>
  );
}
