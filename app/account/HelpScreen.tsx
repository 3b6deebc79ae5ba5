import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ArticleList } from '@/components/ui/account/ArticleList';
import { ListGroup, ListRow, Screen, showToast } from '@/components/ui/primitives';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';

import { HELP_ARTICLES } from './content/help';

function openContactLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('This device has no app for that.', 'error'));
}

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
              onPress={() => openContactLink(`mailto:${supportEmail}`)}
            />
          )}
          {Boolean(supportPhone) && (
            <ListRow
              icon="call-outline"
              title="Call us"
              subtitle={supportPhone}
              onPress={() => openContactLink(`tel:${supportPhone.replace(/[^\d+]/g, '')}`)}
            />
          )}
        </ListGroup>
      )}
      <ArticleList articles={HELP_ARTICLES[role]} />
    </Screen>
  );
}
