import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { CollectionName, Collections } from '@/domain/model/collections';
import type { ListQuery } from '@/lib/backend/types';

export function getDocumentKey(collection: CollectionName, id: string | null): QueryKey {
  return ['document', collection, id];
}

export function getListKey<Name extends CollectionName>(query: ListQuery<Name> | null): QueryKey {
  return ['list', query];
}

function findById<Document extends object>(documents: Document[], id: unknown): Document | undefined {
  return documents.find((document) => 'id' in document && document.id === id);
}

/** Returns the document from the most recently updated cached list that contains it. */
export function findListedDocument<Name extends CollectionName>(
  client: QueryClient,
  collection: Name,
  id: string,
): Collections[Name] | undefined {
  const documents = client
    .getQueryCache()
    .findAll({ queryKey: getListKey({ collection }) })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => client.getQueryData<Collections[Name][]>(queryKey) ?? []);
  return findById(documents, id);
}

/** Updates the cached documents that have no listener, so that they never lag behind a list. */
export function updateCachedDocuments<Name extends CollectionName>(
  client: QueryClient,
  collection: Name,
  documents: Collections[Name][],
): void {
  const inactiveQueries = client
    .getQueryCache()
    .findAll({ queryKey: ['document', collection], type: 'inactive' });
  for (const { queryKey } of inactiveQueries) {
    const document = findById(documents, queryKey.at(-1));
    if (document) client.setQueryData(queryKey, document);
  }
}
