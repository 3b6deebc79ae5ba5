import { parseSearchQuery } from '@/functions/src/search/parseSearchQuery';

test.each([
  '7K3Q0-9M2T1',
  '7k3q09m2t1',
  '7K3Q0 9M2T1',
  '#7K3Q0–9M2T1',
  '7K3QO-9M2TI',
  '7k3qo-9m2tl',
  'INV-7K3Q0-9M2T1',
  'inv-7K3Q0-9M2T1-2',
])('%j is the reference 7K3Q0-9M2T1', (query) => {
  expect(parseSearchQuery(query).reference).toBe('7K3Q0-9M2T1');
});

test('fewer than five characters are not a reference', () => {
  expect(parseSearchQuery('7K3Q').reference).toBeNull();
});

test.each(['BRO12L', 'bro 12l', 'BRO-12L', 'bro·12l'])('%j is the plate BRO12L', (query) => {
  expect(parseSearchQuery(query).plate).toBe('BRO12L');
});

test.each(['Mia@Example.test', 'Mia Tran <mia@example.test>'])('%j is only an email address', (query) => {
  expect(parseSearchQuery(query)).toEqual({ email: 'mia@example.test', plate: null, reference: null });
});
