import { useState, type ReactElement } from 'react';

import { Banner, EmptyState, QueryView, Screen, SearchField, TwoPane } from '@/components/ui/primitives';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOperationQuery } from '@/hooks/useOperation';
import { isRefusal } from '@/lib/errors';

import { DetailPane } from '../DetailPane';
import { useDetailSelection } from '../useDetailSelection';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const search = useOperationQuery('searchRecords', query === '' ? null : { query });
  const { selectedTarget, openDetail } = useDetailSelection();

  function renderBody(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          icon="search-outline"
          title="Find an order or account"
          message="Type a number plate, an email address or an order reference."
        />
      );
    }
    if (isRefusal(search.error)) return <Banner tone="error" message={search.error.message} />;
    return (
      <QueryView query={search}>
        {(results) => (
          <SearchResultList results={results} selectedId={selectedTarget?.id} onOpen={openDetail} />
        )}
      </QueryView>
    );
  }

  return (
    <TwoPane
      primary={
        <Screen
          title="Search"
          banner={
            <SearchField label="Plate, email or reference" autoFocus value={text} onChangeText={setText} />
          }
        >
          {renderBody()}
        </Screen>
      }
      secondary={<DetailPane target={selectedTarget} />}
    />
  );
}
