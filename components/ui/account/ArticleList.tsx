import type { ReactElement } from 'react';

import { Stack, Text } from '../primitives';

export interface Article {
  title: string;
  body: string;
}

export function ArticleList({ articles }: { articles: Article[] }): ReactElement {
  return (
    <Stack gap="xl">
      {articles.map(({ title, body }) => (
        <Stack key={title} gap="xs">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text color="muted">{body}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
