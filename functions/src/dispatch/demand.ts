import sumBy from 'lodash/sumBy';

import type { FuelGrade } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import { getEstimatedLitres } from '@/domain/orders/amounts';

/** The litres of `grade` that a truck should carry for `orders`. */
export function sumGradeLitres(orders: Pick<Order, 'car' | 'requestedLitres'>[], grade: FuelGrade): number {
  return sumBy(
    orders.filter((order) => order.car.fuelGrade === grade),
    getEstimatedLitres,
  );
}
