import { screen, waitFor } from '@testing-library/react-native';

import type { AttentionKind } from '@/domain/model/admin';

import { buildDeliveredOrder, buildOrder, buildQuote } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { buildUser, renderApp } from '@/test/support/renderApp';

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
