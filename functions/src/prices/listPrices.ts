import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { OperationInput } from '@/domain/api';
import { formatPrice } from '@/domain/format';
import { FUEL_GRADE_LABELS, FUEL_GRADES, mapGrades, type FuelGrade } from '@/domain/model/fuel';
import type { ServiceArea } from '@/domain/model/serviceArea';
import type { User } from '@/domain/model/user';

import { recordStaffAction } from '../core/auditLog';
import { getPrivateCollection, getReference } from '../core/firestore';
import type { Services } from '../core/services';
import { readServiceArea } from '../serviceAreas/readAreas';
import { createVersionReader, writeVersion, type Version } from './history';

type ListPriceVersion = Version & Pick<ServiceArea, 'listPrices'>;

function getListPriceHistory(db: Firestore, serviceAreaId: string): CollectionReference<ListPriceVersion> {
  return getPrivateCollection(db, `serviceAreas/${serviceAreaId}/listPriceHistory`);
}

const readListPricesAt = createVersionReader((version: ListPriceVersion) => version.listPrices);

export async function readListPrice(
  db: Firestore,
  serviceAreaId: string,
  grade: FuelGrade,
  at: number,
): Promise<number | null> {
  const listPrices = await readListPricesAt(getListPriceHistory(db, serviceAreaId), at);
  return listPrices?.[grade] ?? null;
}

function describeListPrice(grade: FuelGrade, centsPerLitre: number | null): string {
  return `${FUEL_GRADE_LABELS[grade]} ${centsPerLitre === null ? 'not sold' : formatPrice(centsPerLitre)}`;
}

export async function setListPrices(
  services: Services,
  input: OperationInput<'setListPrices'>,
  admin: User,
): Promise<void> {
  const { db, clock } = services;
  const listPrices = mapGrades((grade) => input[grade]);
  await db.runTransaction(async (transaction) => {
    const area = await readServiceArea(db, input.serviceAreaId, transaction);
    const changedGrades = FUEL_GRADES.filter((grade) => listPrices[grade] !== area.listPrices[grade]);
    if (changedGrades.length === 0) return;

    const changes = changedGrades.map((grade) => describeListPrice(grade, listPrices[grade]));
    transaction.update(getReference(db, 'serviceAreas', area.id), { listPrices });
    writeVersion(transaction, getListPriceHistory(db, area.id), { effectiveAt: clock.now(), listPrices });
    recordStaffAction(services, transaction, {
      actor: admin,
      summary: `Set list prices in ${area.city}: ${changes.join(', ')}`,
      reason: input.reason,
    });
  });
}
