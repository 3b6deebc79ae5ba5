import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';

import { LIMITS } from '@/domain/limits';

import { isAllowed, setUpRules } from './rulesEnvironment';

const { clients, seedDocuments, listAllowedCallers } = setUpRules();

function canUpdate(caller, documentPath, changes) {
  return isAllowed(updateDoc(doc(clients[caller], documentPath), changes));
}

describe('a profile', () => {
  test('has its name and mobile changed only by its owner', async () => {
    const changes = { name: "Nguyễn O'Brien", mobile: '+61412345678' };
    expect(await listAllowedCallers((db) => updateDoc(doc(db, 'users/owner'), changes))).toEqual(['owner']);
  });

  test('takes a name of the maximum length', async () => {
    expect(await canUpdate('owner', 'users/owner', { name: 'ễ'.repeat(LIMITS.textLength) })).toBe(true);
  });

  test.each([
    ['a name that is too long', { name: 'x'.repeat(LIMITS.textLength + 1) }],
    ['a blank name', { name: '  ' }],
    ['a name that is not text', { name: ['Ann'] }],
    ['a removed name', { name: deleteField() }],
    ['a mobile that is not in E.164', { mobile: '0412 345 678' }],
    ['a mobile with trailing text', { mobile: '+61412345678;1' }],
  ])('rejects %s', async (_description, changes) => {
    expect(await canUpdate('owner', 'users/owner', changes)).toBe(false);
  });

  test.each([
    ['role', 'admin'],
    ['feeCredits', 100],
    ['owingCents', -1],
    ['cards', [{ id: 'card' }]],
    ['defaultPaymentMethodId', 'card'],
    ['email', 'other@example.com'],
    ['emailVerified', true],
    ['serviceAreaIds', ['sydney']],
    ['pushTokens', ['token']],
    ['tokensValidAfter', 0],
    ['id', 'stranger'],
    ['createdAt', 0],
  ])('does not let its owner write %s', async (field, value) => {
    expect(await canUpdate('owner', 'users/owner', { name: 'Ann', [field]: value })).toBe(false);
  });

  test.each([{ role: 'driver' }, { feeCredits: 5 }])('does not let an admin write %j', async (changes) => {
    expect(await canUpdate('admin', 'users/owner', changes)).toBe(false);
  });

  test('is not changed with a revoked token', async () => {
    expect(await canUpdate('revokedOwner', 'users/revokedOwner', { name: 'Ann' })).toBe(false);
  });

  test('is not created by its owner', async () => {
    const request = setDoc(doc(clients.userWithoutProfile, 'users/userWithoutProfile'), { name: 'Ann' });
    expect(await isAllowed(request)).toBe(false);
  });
});

describe('a notification', () => {
  beforeEach(() =>
    seedDocuments({ 'notifications/first': { userId: 'owner', title: 'Delivered', read: false } }),
  );

  test('is marked as read only by its owner', async () => {
    expect(
      await listAllowedCallers((db) => updateDoc(doc(db, 'notifications/first'), { read: true })),
    ).toEqual(['owner']);
  });

  test.each([{ read: 'yes' }, { read: true, title: 'Edited' }, { read: true, userId: 'stranger' }])(
    'rejects the change %j',
    async (changes) => {
      expect(await canUpdate('owner', 'notifications/first', changes)).toBe(false);
    },
  );
});

test('nobody writes the business settings', async () => {
  expect(
    await listAllowedCallers((db) => setDoc(doc(db, 'settings/business'), { sellerName: 'Other' })),
  ).toEqual([]);
});
