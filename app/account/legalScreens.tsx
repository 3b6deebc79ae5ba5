import type { ReactElement } from 'react';

import { ArticleList, type Article } from '@/components/ui/account/ArticleList';
import { Divider, Screen, Text } from '@/components/ui/primitives';
import { useSettings } from '@/hooks/useSettings';

import { PRIVACY_ARTICLES, TERMS_ARTICLES } from './content/legal';

function LegalScreen({ title, articles }: { title: string; articles: Article[] }): ReactElement {
  const { sellerName, sellerAbn, supportEmail } = useSettings();
  return (
    <Screen title={title}>
      <ArticleList articles={articles} />
      <Divider />
      <Text variant="small" color="muted">
        {[sellerName, sellerAbn && `ABN ${sellerAbn}`, supportEmail].filter(Boolean).join(' · ')}
      </Text>
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen title="Terms of service" articles={TERMS_ARTICLES} />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen title="Privacy policy" articles={PRIVACY_ARTICLES} />;
}
