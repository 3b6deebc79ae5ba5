import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';

export interface OrderChange {
  before: Order;
  after: Order;
  /** Null once the account is deleted. */
  customer: User | null;
}
