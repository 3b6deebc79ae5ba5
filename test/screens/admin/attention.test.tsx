import { screen, waitFor } from '@testing-library/react-native';

import type { AttentionKind } from '@/domain/model/admin';
import { FEED_STATUS_ID } from '@/domain/model/collections';
import { HOUR_MS } from '@/domain/time';
import { buildDeliveredOrder, buildOrder, buildQuote, buildUser } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const CONFLICT = { id: 'subject-1', driverName: 'Sam Okafor', deliveredLitres: 38.5, price: buildQuote() };

function renderAttentionItem(kind: AttentionKind, order, operations = {}) {
  const item = {
    id: 'item-1',
    kind,
    subjectId: 'subject-1',
    orderId: order?.id ?? null,
    userId: null,
    title: 'BRM123',
    detail: 'Needs a decision.',
    createdAt: 0,
  };
  return renderApp({
    user: buildUser({ role: 'admin' }),
    path: 'attention',
    documents: { attention: [item], orders: order ? [order] : [], conflicts: [CONFLICT] },
    operations,
  });
}

test.each([
  {
    kind: 'refundFailed',
    order: buildDeliveredOrder({ payment: { failedRefundCents: 1250 } }),
    buttonLabel: 'Retry refund',
    confirmLabel: 'Refund $12.50',
    operation: 'retryPayment',
    expectedInput: { orderId: 'order-1' },
  },
  {
    kind: 'excessLitres',
    order: buildDeliveredOrder({ payment: { awaitingApprovalCents: 2080 } }),
    buttonLabel: 'Waive',
    confirmLabel: 'Waive $20.80',
    operation: 'resolveExcessLitres',
    expectedInput: { orderId: 'order-1', decision: 'waive' },
  },
  {
    kind: 'clockSkew',
    order: buildDeliveredOrder(),
    buttonLabel: 'Mark reviewed',
    confirmLabel: 'Mark as reviewed',
    operation: 'clearOrderFlag',
    expectedInput: { orderId: 'order-1', flag: 'clockSkew' },
  },
  {
    kind: 'conflict',
    order: buildOrder({ status: 'assigned' }),
    buttonLabel: 'Accept',
    confirmLabel: 'Accept delivery',
    operation: 'resolveConflict',
    expectedInput: { conflictId: 'subject-1', decision: 'accept' },
  },
  {
    kind: 'conflict',
    order: buildDeliveredOrder(),
    buttonLabel: 'Write off',
    confirmLabel: 'Write off $80.08',
    operation: 'resolveConflict',
    expectedInput: { conflictId: 'subject-1', decision: 'writeOff' },
  },
  {
    kind: 'pendingCompany',
    order: null,
    buttonLabel: 'Reject',
    confirmLabel: 'Reject workplace',
    operation: 'rejectCompany',
    expectedInput: { companyId: 'subject-1' },
  },
])(
  '$kind: $buttonLabel calls $operation with the reason',
  async ({ kind, order, buttonLabel, confirmLabel, operation, expectedInput }) => {
    const handler = jest.fn();
    await renderAttentionItem(kind, order, { [operation]: handler });

    await pressControl(buttonLabel);
    await enterText('Reason', ' Checked ');
    await pressControl(confirmLabel);

    await waitFor(() => expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen());
    expect(handler.mock.calls).toEqual([[{ ...expectedInput, reason: 'Checked' }]]);
  },
);

test('an action without a reason is not sent', async () => {
  const waiveOwing = jest.fn();
  await renderAttentionItem('owing', buildDeliveredOrder({ payment: { owingCents: 8592 } }), { waiveOwing });

  await pressControl('Waive');
  await pressControl('Waive $85.92');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(waiveOwing).not.toHaveBeenCalled();
});

test('each preset reason is appended once, on its own line', async () => {
  await renderAttentionItem('pendingCompany', null);

  await pressControl('Approve');
  await pressControl('Access confirmed');
  await pressControl('Site visited');
  await pressControl('Site visited');

  expect(screen.getByLabelText('Reason')).toHaveProp('value', 'Access confirmed\nSite visited');
});

describe('when the scheduled polls have stopped', () => {
  function renderAfterLastPoll(ageHours: number, storedItems = []) {
    const polledAt = Date.now() - ageHours * HOUR_MS;
    const status = { id: FEED_STATUS_ID, error: null, lastAttemptAt: polledAt, newestObservedAt: polledAt };
    return renderApp({
      user: buildUser({ role: 'admin' }),
      path: 'attention',
      documents: { attention: storedItems, feedStatus: [status] },
    });
  }

  test('prices that are 11 hours old raise no item', async () => {
    await renderAfterLastPoll(11);
    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });

  test('prices that are 12 hours old show as a stale feed', async () => {
    await renderAfterLastPoll(12);
    expect(await screen.findByText('The price feed is stale')).toBeOnTheScreen();
  });

  test('the current age replaces the item that the last poll stored', async () => {
    const storedItem = { id: 'item-1', kind: 'feed', orderId: null, detail: '12 hours old', createdAt: 0 };
    await renderAfterLastPoll(20, [storedItem]);
    expect(await screen.findByText(/20 hours old/)).toBeOnTheScreen();
    expect(screen.getByText('1 to sort out')).toBeOnTheScreen();
  });
});
