import type { ReactElement } from 'react';

import type { Notification } from '@/domain/model/user';
import { formatDateTime } from '@/domain/time';

import { Badge, Card, IconTile, Row, Stack, Text } from '../primitives';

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
        <IconTile
          icon={orderId ? 'water-outline' : 'megaphone-outline'}
          tone={read ? 'neutral' : 'primary'}
        />
        <Stack gap="xs" fill>
          <Row justify="space-between" align="flex-start">
            <Text variant="bodyStrong">{title}</Text>
            {!read && <Badge label="New" tone="primary" />}
          </Row>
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
