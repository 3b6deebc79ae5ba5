import type { UseQueryResult } from '@tanstack/react-query';

import type { AuditEntry } from '@/domain/model/admin';
import type { Car } from '@/domain/model/car';
import type { Company } from '@/domain/model/carPark';
import type { CollectionName, Collections } from '@/domain/model/collections';
import type { User } from '@/domain/model/user';

import { useLiveDocument, useLiveList, usePagedLiveList, type PagedList } from './useLiveQuery';

/** Other people's records are not saved on an admin's phone. */
const NOT_PERSISTED = { persist: false };
const SECTION_PAGE_SIZE = 5;
const LIST_PAGE_SIZE = 30;

type OrderRecordCollection = 'attention' | 'auditLog' | 'conflicts' | 'invoices' | 'paymentAttempts';

export function useAdminDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): UseQueryResult<Collections[Name] | null> {
  return useLiveDocument(collection, id, NOT_PERSISTED);
}

/** Unsorted: an order has few records, and sorting them in the query would need an index per collection. */
export function useOrderRecords<Name extends OrderRecordCollection>(
  collection: Name,
  orderId: string,
): UseQueryResult<Collections[Name][]> {
  return useLiveList<Name>({ collection, where: [['orderId', '==', orderId]] }, NOT_PERSISTED);
}

/** Newest first. */
export function useCustomerHistory<Name extends 'orders' | 'creditLedger'>(
  collection: Name,
  userId: string,
): PagedList<Collections[Name]> {
  return usePagedLiveList<Name>(
    { collection, where: [['userId', '==', userId]], orderBy: [['createdAt', 'desc']] },
    SECTION_PAGE_SIZE,
    NOT_PERSISTED,
  );
}

export function useCustomerCars(userId: string): UseQueryResult<Car[]> {
  return useLiveList(
    {
      collection: 'cars',
      where: [
        ['userId', '==', userId],
        ['deletedAt', '==', null],
      ],
    },
    NOT_PERSISTED,
  );
}

export function useCustomerAuditLog(userId: string): PagedList<AuditEntry> {
  return usePagedLiveList(
    { collection: 'auditLog', where: [['subjectUserId', '==', userId]], orderBy: [['createdAt', 'desc']] },
    SECTION_PAGE_SIZE,
    NOT_PERSISTED,
  );
}

export function useAuditLog(): PagedList<AuditEntry> {
  return usePagedLiveList(
    { collection: 'auditLog', orderBy: [['createdAt', 'desc']] },
    LIST_PAGE_SIZE,
    NOT_PERSISTED,
  );
}

export function useStaff(): UseQueryResult<User[]> {
  return useLiveList({ collection: 'users', where: [['role', 'in', ['driver', 'admin']]] }, NOT_PERSISTED);
}

export function useAllCompanies(): PagedList<Company> {
  return usePagedLiveList(
    { collection: 'companies', orderBy: [['createdAt', 'desc']] },
    LIST_PAGE_SIZE,
    NOT_PERSISTED,
  );
}
