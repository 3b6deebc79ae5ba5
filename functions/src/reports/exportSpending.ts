import sortBy from 'lodash/sortBy';

import type { OperationInput } from '@/domain/api';
import type { CsvFile } from '@/domain/api/reports';
import { formatCarName } from '@/domain/format';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import type { SpendingTotals } from '@/domain/model/report';
import type { User } from '@/domain/model/user';
import { calculateGstCents } from '@/domain/money';
import { Refusal } from '@/domain/refusal';

import { getCollection, getReference, readDocument, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { createCsvRow, formatCsv, type CsvColumns } from './csv';
import { calculateSpendingTotals } from './orderTotals';

const COLUMNS: CsvColumns<{ order: Order; totals: SpendingTotals; customer: User }> = {
  texts: {
    Date: ({ order }) => order.serviceDate,
    Reference: ({ order }) => order.reference,
    Customer: ({ customer }) => customer.name,
    // In a cell of its own, a spreadsheet would convert a plate such as 007 or 1E5 to a number.
    Car: ({ order }) => `${formatCarName(order.car)} (${order.car.plate})`,
    'Car park': ({ order }) => order.carPark.name,
    Fuel: ({ order }) => FUEL_GRADE_LABELS[order.car.fuelGrade],
    'Price (c/L)': ({ order }) => order.deliveryPrice?.centsPerLitre.toFixed(1) ?? '',
  },
  hundredths: {
    Litres: ({ totals }) => totals.centilitres,
    'Total ($)': ({ totals }) => totals.costCents,
    'GST included ($)': ({ totals }) => calculateGstCents(totals.costCents),
    'Saving ($)': ({ totals }) => totals.savingCents,
  },
};

export async function exportSpending(
  { db }: Services,
  { carId, startYear }: OperationInput<'exportSpending'>,
  customer: User,
): Promise<CsvFile> {
  const car = await readDocument(getReference(db, 'cars', carId));
  if (car?.userId !== customer.id) throw new Refusal('notFound', 'We couldn’t find that car.');

  const orders = await readQuery(
    getCollection(db, 'orders')
      .where('carId', '==', carId)
      .where('serviceDate', '>=', `${startYear}-07-01`)
      .where('serviceDate', '<=', `${startYear + 1}-06-30`),
  );
  // The app chooses `carId`, so a deleted account's orders can have the same one.
  const ownOrders = orders.filter((order) => order.userId === customer.id);
  const rows = sortBy(ownOrders, 'windowStart')
    .map((order) => ({ order, totals: calculateSpendingTotals(order), customer }))
    .filter(({ totals }) => totals.fillCount > 0 || totals.costCents > 0)
    .map((fill) => createCsvRow(COLUMNS, fill));
  return {
    fileName: `brimful-${car.plate}-${startYear}-${startYear + 1}.csv`,
    csv: formatCsv(COLUMNS, rows),
  };
}
