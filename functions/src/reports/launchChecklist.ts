import type { Firestore, Query } from 'firebase-admin/firestore';

import type { AreaReadiness, LaunchChecklist } from '@/domain/api/reports';
import { FEED_STATUS_ID } from '@/domain/model/collections';
import { hasListPrices, type ServiceArea } from '@/domain/model/serviceArea';
import { DAY_MS } from '@/domain/time';

import { readBusinessSettings } from '../core/businessSettings';
import { getCollection, getReference, readDocument, readQuery } from '../core/firestore';
import type { Services } from '../core/services';

async function hasMatch<Data>(query: Query<Data>): Promise<boolean> {
  return !(await query.limit(1).get()).empty;
}

async function getAreaReadiness(db: Firestore, area: ServiceArea): Promise<AreaReadiness> {
  const [hasCarParks, hasDriver] = await Promise.all([
    hasMatch(getCollection(db, 'carParks').where('serviceAreaId', '==', area.id).where('active', '==', true)),
    // Only drivers have `serviceAreaIds`.
    hasMatch(getCollection(db, 'users').where('serviceAreaIds', 'array-contains', area.id)),
  ]);
  return {
    serviceAreaId: area.id,
    city: area.city,
    hasCarParks,
    hasListPrices: hasListPrices(area),
    hasDriver,
    isActive: area.active,
  };
}

export async function getLaunchChecklist({ db, clock, payments }: Services): Promise<LaunchChecklist> {
  const [settings, feedStatus, areas] = await Promise.all([
    readBusinessSettings(db),
    readDocument(getReference(db, 'feedStatus', FEED_STATUS_ID)),
    readQuery(getCollection(db, 'serviceAreas').orderBy('city')),
  ]);
  return {
    hasBusinessDetails: settings.sellerAbn !== '',
    hasCurrentFeed: (feedStatus?.newestObservedAt ?? 0) > clock.now() - DAY_MS,
    hasPaymentProvider: payments !== null,
    areas: await Promise.all(areas.map((area) => getAreaReadiness(db, area))),
  };
}
