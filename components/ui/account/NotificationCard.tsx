import type { ReactElement } from 'react';

import type { Notification } from '@/domain/model/user';
import { formatDateTime } from '@/domain/time';

import { Badge, Card, Decoration, IconTile, Row, SplitRow, Stack, Text } from '../primitives';

interface NotificationCardProps {
  notification: Notification;
  now: number;
  onPress?: () => void;
}

export function NotificationCard({ notification, now, onPress }: NotificationCardProps): ReactElement {
  const { title, body, orderId, read, createdAt } = notification;
  const deviceUtcOffsetMinutes = -new Date(createdAt).getTimezoneOffset();
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Decoration>
          <IconTile
            icon={orderId ? 'water-outline' : 'megaphone-outline'}
            tone={read ? 'neutral' : 'primary'}
          />
        </Decoration>
        <Stack gap="xs" fill>
          <SplitRow align="flex-start" trailing={!read && <Badge label="New" tone="primary" />}>
            <Text variant="bodyStrong">{title}</Text>
          </SplitRow>
          <Text variant="small" color="muted">
            {body}
          </Text>
          <Text variant="caption" color="muted">
            {formatDateTime(createdAt, deviceUtcOffsetMinutes, now)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
