import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'papaparse';
import type { CarParkRow } from '@/domain/carParks/schemas';
import { DEFAULT_AREA_SETTINGS, DEFAULT_DISPATCH_SETTINGS } from '@/domain/model/serviceArea';
import { HOUR_MS } from '@/domain/time';
import { version } from '@/package.json';
import { TEST_LOGINS } from '../testLogins';
import { CUSTOMERS } from './customers';
import type { SeedClient } from './seedClient';
import { DEPOT, OPENING_HOURS, SERVICE_AREA_ID, SYDNEY_OUTLINE } from './sydney';

const { admin } = TEST_LOGINS;

export async function seedBusiness({ callAt }: SeedClient, time: number): Promise<void> {
  await callAt(time, admin, 'saveBusinessSettings', {
    sellerName: 'Brimful Pty Ltd',
    sellerAbn: '51 824 753 556',
    supportEmail: 'help@brimful.test',
    supportPhone: '1300 975 707',
    partnerBrand: 'Meridian',
    minimumAppVersion: version,
    callerAppVersion: version,
    reason: 'Launch',
  });
  await callAt(time, admin, 'saveServiceArea', {
    ...DEFAULT_AREA_SETTINGS,
    ...OPENING_HOURS,
    serviceAreaId: SERVICE_AREA_ID,
    city: 'Sydney',
    polygon: JSON.stringify(SYDNEY_OUTLINE),
    active: true,
    dispatch: { ...DEFAULT_DISPATCH_SETTINGS, depot: DEPOT },
    reason: 'Launch',
  });
  await callAt(time, admin, 'setListPrices', {
    serviceAreaId: SERVICE_AREA_ID,
    premium95: 198.9,
    premium98: 207.9,
    premiumDiesel: 195.9,
    reason: 'Launch',
  });
  const csv = readFileSync(path.join(__dirname, 'carParks.csv'), 'utf8');
  const { data: rows } = parse<CarParkRow>(csv, { header: true, skipEmptyLines: true });
  await callAt(time, admin, 'importCarParks', { rows, reason: 'Launch' });
}

/** Registers two workplaces. One is approved, and the other waits for an admin. */
export async function seedWorkplaces({ callAt, now }: SeedClient, time: number): Promise<void> {
  await callAt(time, CUSTOMERS.wei, 'registerWorkplace', {
    companyId: 'ironbark',
    name: 'Ironbark Software',
    carParkAddress: '5 Byfield Street, Macquarie Park',
    lat: -33.7809,
    lng: 151.1213,
    contactName: CUSTOMERS.wei.name,
    workEmail: 'wei@ironbark.test',
    estUsers: 140,
  });
  await callAt(time + HOUR_MS, admin, 'approveCompany', {
    companyId: 'ironbark',
    reason: 'Access confirmed',
  });
  await callAt(now - 5 * HOUR_MS, CUSTOMERS.priya, 'registerWorkplace', {
    companyId: 'banksia',
    name: 'Banksia Health',
    carParkAddress: '12 Chandos Street, St Leonards',
    lat: -33.8222,
    lng: 151.1961,
    contactName: CUSTOMERS.priya.name,
    workEmail: 'priya@banksia.test',
    estUsers: 65,
  });
}
