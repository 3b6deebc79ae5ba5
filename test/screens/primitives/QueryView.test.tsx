import { render, screen, waitFor } from '@testing-library/react-native';

import { OfflineContext, QueryView, Text } from '@/components/ui/primitives';
import { pressControl } from '@/test/support/interactions';

const error = new Error('Listener failed');

function renderQuery({ isOffline = false, ...state }) {
  const query = { data: undefined, error: null, refetch: jest.fn(), ...state };
  render(
    <OfflineContext value={isOffline}>
      <QueryView query={query} empty={{ icon: 'car', title: 'No cars' }}>
        {(plates) => <Text>{plates.join()}</Text>}
      </QueryView>
    </OfflineContext>,
  );
  return query;
}

function listVisibleStates() {
  const elements = {
    loading: screen.queryByRole('progressbar'),
    failed: screen.queryByRole('button', { name: 'Try again' }),
    offline: screen.queryByText('Not available offline'),
    empty: screen.queryByText('No cars'),
    data: screen.queryByText('BRM123'),
  };
  return Object.keys(elements).filter((name) => elements[name]);
}

test.each([
  ['no result yet', {}, ['loading']],
  ['an error', { error }, ['failed']],
  ['no result while offline', { isOffline: true }, ['offline']],
  ['an empty list', { data: [] }, ['empty']],
  ['a missing document', { data: null }, ['empty']],
  ['saved data while offline', { data: ['BRM123'], isOffline: true }, ['data']],
  ['saved data and an error', { data: ['BRM123'], error }, ['failed', 'data']],
])('%s shows only its own state', async (_description, state, expectedStates) => {
  renderQuery(state);

  await waitFor(() => expect(listVisibleStates()).toEqual(expectedStates));
});

test('Try again refetches', async () => {
  const query = renderQuery({ error });

  await pressControl('Try again');

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
