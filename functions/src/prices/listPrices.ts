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
import { readVersionAt, type Version } from './history';

type ListPriceVersion = Version & Pick<ServiceArea, 'listPrices'>;

function getListPriceHistory(db: Firestore, serviceAreaId: string): CollectionReference<ListPriceVersion> {
  return getPrivateCollection(db, `serviceAreas/${serviceAreaId}/listPriceHistory`);
}

export async function readListPrice(
  db: Firestore,
  serviceAreaId: string,
  grade: FuelGrade,
  at: number,
): Promise<number | null> {
  const version = await readVersionAt(getListPriceHistory(db, serviceAreaId), at);
  return version?.listPrices[grade] ?? null;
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

    const effectiveAt = clock.now();
    const changes = changedGrades.map((grade) => describeListPrice(grade, listPrices[grade]));
    transaction.update(getReference(db, 'serviceAreas', area.id), { listPrices });
    transaction.set(getListPriceHistory(db, area.id).doc(String(effectiveAt)), { effectiveAt, listPrices });
    recordStaffAction(services, transaction, {
      actor: admin,
      summary: `Set list prices in ${area.city}: ${changes.join(', ')}`,
      reason: input.reason,
    });
  });
}
