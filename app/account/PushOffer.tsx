import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Decoration,
  ErrorBanner,
  IconTile,
  Row,
  Stack,
  Text,
} from '@/components/ui/primitives';
import { usePushStatus, useSetPushEnabled } from '@/hooks/usePush';

/** Explains notifications before the system asks for permission. Renders nothing once it has been answered. */
export function PushOffer(): ReactElement | null {
  const status = usePushStatus();
  const { mutate: setPushEnabled, isPending, error } = useSetPushEnabled();
  if (status !== 'unanswered') return null;

  return (
    <Card>
      <Row>
        <Decoration>
          <IconTile icon="notifications-outline" />
        </Decoration>
        <Stack gap="none" fill>
          <Text variant="bodyStrong">Know when we’re on the way</Text>
          <Text variant="small" color="muted">
            We’ll tell you when your driver sets off and when your car is filled.
          </Text>
        </Stack>
      </Row>
      <ErrorBanner error={error} />
      <Row gap="sm" justify="flex-end" wrap>
        <Button label="No thanks" variant="ghost" size="small" onPress={() => setPushEnabled(false)} />
        <Button
          label="Turn on notifications"
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={() => setPushEnabled(true)}
        />
      </Row>
    </Card>
  );
}
