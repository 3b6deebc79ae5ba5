import type { ReactElement } from 'react';

import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { ListGroup, ListRow, Screen, Section } from '@/components/ui/primitives';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';

import { HELP_ARTICLES } from './content/help';

export function HelpScreen(): ReactElement {
  const { role } = useSession();
  const { supportEmail, supportPhone } = useSettings();
  return (
    <Screen title="Help">
      {Boolean(supportEmail || supportPhone) && (
        <ListGroup>
          {Boolean(supportEmail) && (
            <ListRow
              icon="mail-outline"
              title="Email us"
              subtitle={supportEmail}
              onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
            />
          )}
          {Boolean(supportPhone) && (
            <ListRow
              icon="call-outline"
              title="Call us"
              subtitle={supportPhone}
              onPress={() => openExternalUrl(`tel:${supportPhone.replace(/[^\d+]/g, '')}`)}
            />
          )}
        </ListGroup>
      )}
      <Section title="Common questions">
        <ListGroup>
          {HELP_ARTICLES[role].map(({ title, body }) => (
            <ListRow key={title} title={title} subtitle={body} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
