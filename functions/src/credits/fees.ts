import type { FeeBundle } from '@/domain/model/credit';
import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';

export const STANDARD_FEE_CENTS = 699;

export const FEE_BUNDLES: FeeBundle[] = [
  { id: 'fills_5', fills: 5, priceCents: 2995 },
  { id: 'fills_10', fills: 10, priceCents: 5490 },
  { id: 'fills_20', fills: 20, priceCents: 9980 },
];

export function getServiceFee(user: User): Pick<Order, 'serviceFeeCents' | 'feeFromCredit'> {
  const feeFromCredit = user.feeCredits > 0;
  return { feeFromCredit, serviceFeeCents: feeFromCredit ? 0 : STANDARD_FEE_CENTS };
}
