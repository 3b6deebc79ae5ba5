import kebabCase from 'lodash/kebabCase';
import sortBy from 'lodash/sortBy';

import type { OperationInput } from '@/domain/api';
import type { CsvFile } from '@/domain/api/reports';
import { formatCount } from '@/domain/format';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import type { OrderTotals } from '@/domain/model/report';
import { isOpenStatus, STATUS_LABELS } from '@/domain/orders/status';
import { Refusal } from '@/domain/refusal';
import { listDates } from '@/domain/reports/dateRange';

import { getCollection, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { createCsvRow, formatCsv, type CsvColumns, type CsvRow } from './csv';
import { calculateOrderTotals } from './orderTotals';
import { readWrittenOffCentilitres } from './writeOffs';

/** Keeps the file within a callable's response size and timeout. */
const MAX_EXPORT_ORDERS = 50_000;

interface ReconciledOrder {
  order: Order;
  totals: OrderTotals;
  city: string;
  writtenOffCentilitres: number;
}

const COLUMNS: CsvColumns<ReconciledOrder> = {
  texts: {
    Date: ({ order }) => order.serviceDate,
    Reference: ({ order }) => order.reference,
    Status: ({ order }) => STATUS_LABELS[order.status],
    City: ({ city }) => city,
    'Car park': ({ order }) => order.carPark.name,
    Driver: ({ order }) => order.driverFirstName ?? '',
    Fuel: ({ order }) => FUEL_GRADE_LABELS[order.car.fuelGrade],
    'Price (c/L)': ({ order }) => order.deliveryPrice?.centsPerLitre.toFixed(1) ?? '',
  },
  hundredths: {
    Litres: ({ totals }) => totals.centilitres,
    'Fuel ($)': ({ order }) => order.fuelCents ?? 0,
    'Service fee ($)': ({ order }) => (order.status === 'delivered' ? order.serviceFeeCents : 0),
    'Adjustments ($)': ({ order, totals }) => totals.billedCents - (order.totalCents ?? 0),
    'Billed ($)': ({ totals }) => totals.billedCents,
    'Captured ($)': ({ totals }) => totals.capturedCents,
    'Refunded ($)': ({ totals }) => -totals.refundedCents,
    'Owing ($)': ({ totals }) => totals.owingCents,
    'Waived ($)': ({ totals }) => totals.waivedCents,
    'Awaiting approval ($)': ({ totals }) => totals.awaitingApprovalCents,
    'In progress ($)': ({ totals }) => totals.inProgressCents,
    'Litres written off': ({ writtenOffCentilitres }) => writtenOffCentilitres,
  },
};

export async function exportReconciliation(
  { db }: Services,
  { serviceAreaId, startDate, endDate }: OperationInput<'exportReconciliation'>,
): Promise<CsvFile> {
  const areas = await readQuery(getCollection(db, 'serviceAreas'));
  const citiesByAreaId = new Map(areas.map((area) => [area.id, area.city]));
  const scopeName = serviceAreaId ? citiesByAreaId.get(serviceAreaId) : 'all cities';
  if (!scopeName) throw new Refusal('notFound', 'We couldn’t find that city.');

  const allOrders = getCollection(db, 'orders');
  const ordersInScope = serviceAreaId ? allOrders.where('serviceAreaId', '==', serviceAreaId) : allOrders;
  const ordersInRange = ordersInScope
    .where('serviceDate', '>=', startDate)
    .where('serviceDate', '<=', endDate);
  if ((await ordersInRange.count().get()).data().count > MAX_EXPORT_ORDERS) {
    const limit = formatCount(MAX_EXPORT_ORDERS, 'order');
    throw new Refusal('limitExceeded', `That’s over ${limit}. Choose one city or fewer days.`);
  }

  const writeOffsByOrderId = await readWrittenOffCentilitres(db, { startDate, endDate });
  // One query per date, so that only one day's documents are in memory at a time.
  const rows: CsvRow[] = [];
  for (const date of listDates({ startDate, endDate })) {
    const orders = await readQuery(ordersInScope.where('serviceDate', '==', date));
    const finalOrders = orders.filter((order) => !isOpenStatus(order.status));
    for (const order of sortBy(finalOrders, 'windowStart', 'createdAt')) {
      const city = citiesByAreaId.get(order.serviceAreaId) ?? '';
      const writtenOffCentilitres = writeOffsByOrderId.get(order.id) ?? 0;
      rows.push(
        createCsvRow(COLUMNS, { order, totals: calculateOrderTotals(order), city, writtenOffCentilitres }),
      );
    }
  }
  return {
    fileName: `brimful-reconciliation-${kebabCase(scopeName)}-${startDate}-to-${endDate}.csv`,
    csv: formatCsv(COLUMNS, rows),
  };
}
