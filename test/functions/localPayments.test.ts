import { DAY_MS } from '@/domain/time';
import { describePaymentsContract } from '@/test/contracts/paymentsContract';
import { setUpBackend } from '@/test/support/backend';
import { createTestCardToken } from '@/test/support/fixtures';

const backend = setUpBackend();

describePaymentsContract('local processor', () => ({
  payments: backend.services.payments,
  createToken: createTestCardToken,
  expireHold: () => backend.clock.advance(7 * DAY_MS),
}));
