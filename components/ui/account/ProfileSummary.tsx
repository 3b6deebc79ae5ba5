import type { ReactElement } from 'react';

import type { User } from '@/domain/model/user';

import { Avatar, Badge, Decoration, Row, Stack, Text } from '../primitives';

const STAFF_LABELS = { driver: 'Driver', admin: 'Admin' };

export function ProfileSummary({ user }: { user: User }): ReactElement {
  return (
    <Row gap="lg">
      <Decoration>
        <Avatar name={user.name} size={64} />
      </Decoration>
      <Stack gap="xs" align="flex-start" fill>
        <Text variant="heading">{user.name}</Text>
        <Text variant="small" color="muted">
          {user.email}
        </Text>
        {user.role !== 'customer' && <Badge label={STAFF_LABELS[user.role]} tone="primary" />}
      </Stack>
    </Row>
  );
}
