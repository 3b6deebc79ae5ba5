import merge from 'lodash/merge';

import { toDriverJob } from '@/domain/jobs/driverJob';
import type { OutboxEntry } from '@/domain/jobs/outboxEntry';
import type { Job } from '@/domain/model/job';
import { HOUR_MS, toLocalDate } from '@/domain/time';

const SYDNEY_UTC_OFFSET_MINUTES = 660;

/** Monday, 10 am in Sydney. */
export const WINDOW_START = Date.parse('2027-03-01T10:00:00+11:00');

export function buildWindow(windowStart: number) {
  return {
    windowStart,
    windowEnd: windowStart + 2 * HOUR_MS,
    windowLabel: '10 am–12 pm',
    serviceDate: toLocalDate(windowStart, SYDNEY_UTC_OFFSET_MINUTES),
    utcOffsetMinutes: SYDNEY_UTC_OFFSET_MINUTES,
  };
}

/** `overrides` is merged deeply. */
export function buildJob(overrides = {}): Job {
  const job: Job = {
    ...buildWindow(WINDOW_START),
    id: 'job-1',
    reference: '7K3QX-9M2TD',
    serviceAreaId: 'sydney',
    status: 'assigned',
    car: {
      make: 'Toyota',
      model: 'Corolla',
      year: 2021,
      colour: 'White',
      plate: 'ABC123',
      fuelGrade: 'premium98',
      tankLitres: 50,
    },
    carParkId: 'car-park-1',
    carPark: {
      id: 'car-park-1',
      serviceAreaId: 'sydney',
      name: 'Kent Street Parking',
      address: '1 Kent Street, Sydney',
      type: 'secure',
      lat: -33.86,
      lng: 151.2,
      companyName: null,
      clearanceMetres: 2.1,
      accessNotes: '',
    },
    level: 'B2',
    bay: '14',
    notes: '',
    amountType: 'litres',
    requestedLitres: 40,
    deliveredLitres: null,
    failureType: null,
    failReason: null,
    driverId: 'driver-1',
    assignedAt: WINDOW_START - HOUR_MS,
    finishedAt: null,
    customer: { firstName: 'Mia', mobile: '+61412345678' },
    driverNotes: 'Gate code 4821',
    acknowledgedAt: null,
    routeIndex: null,
  };
  return merge(job, overrides);
}

export function buildDriverJob(overrides = {}) {
  return merge(toDriverJob(buildJob()), overrides);
}

export const COMPLETE_ACTION = {
  type: 'complete',
  deliveredLitres: 38.5,
  meterReading: 12045.5,
  photoFileName: null,
} as const;

export function buildEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  const job = buildJob();
  return {
    id: 'entry-1',
    sequence: 1,
    occurredAt: WINDOW_START,
    jobId: job.id,
    assignedAt: job.assignedAt,
    plate: job.car.plate,
    utcOffsetMinutes: job.utcOffsetMinutes,
    action: COMPLETE_ACTION,
    state: 'pending',
    message: null,
    ...overrides,
  };
}
