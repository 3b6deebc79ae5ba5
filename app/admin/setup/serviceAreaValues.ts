import { randomUUID } from 'expo-crypto';
import type { MultiPolygon } from 'geojson';
import mapValues from 'lodash/mapValues';

import { calculateBounds, calculateCentre, isInBounds, listOuterRings } from '@/domain/geo';
import { parseBoundary } from '@/domain/geoJson';
import type { Coordinates } from '@/domain/model/carPark';
import type { DispatchSettings } from '@/domain/model/dispatch';
import {
  DEFAULT_AREA_SETTINGS,
  DEFAULT_DISPATCH_SETTINGS,
  type ServiceArea,
} from '@/domain/model/serviceArea';
import { parseDecimal } from '@/domain/schemas/fields';
import { getErrorMessage } from '@/lib/errors';

/** A depot farther than this from a new boundary belonged to another city. */
const MAX_DEPOT_DISTANCE_KM = 50;

type TextValues<Fields> = Record<keyof Fields, string>;

export interface ServiceAreaValues extends Pick<
  ServiceArea,
  'city' | 'polygon' | 'timezone' | 'openingHour' | 'closingHour' | 'active'
> {
  serviceAreaId: string;
  jobsPerWindow: string;
  dispatch: TextValues<Omit<DispatchSettings, 'automatic' | 'depot'>> & {
    automatic: boolean;
    depot: TextValues<Coordinates>;
  };
  reason: string;
}

export interface BoundaryResult {
  boundary?: MultiPolygon;
  parseError?: string;
}

/** `area` is null for a new area. */
export function buildInitialValues(area: ServiceArea | null): ServiceAreaValues {
  const { openingHour, closingHour, jobsPerWindow } = area ?? DEFAULT_AREA_SETTINGS;
  const { automatic, depot, ...numericSettings } = area?.dispatch ?? {
    ...DEFAULT_DISPATCH_SETTINGS,
    depot: null,
  };
  return {
    serviceAreaId: area?.id ?? randomUUID(),
    city: area?.city ?? '',
    polygon: area?.polygon ?? '',
    timezone: area?.timezone ?? '',
    active: area?.active ?? false,
    openingHour,
    closingHour,
    jobsPerWindow: String(jobsPerWindow),
    dispatch: {
      ...mapValues(numericSettings, String),
      automatic,
      depot: depot ? mapValues(depot, String) : { lat: '', lng: '' },
    },
    reason: area ? '' : 'New city',
  };
}

/** Blank `text` has neither a boundary nor an error. */
export function tryParseBoundary(text: string): BoundaryResult {
  if (text.trim() === '') return {};
  try {
    return { boundary: parseBoundary(text) };
  } catch (error) {
    return { parseError: getErrorMessage(error) };
  }
}

/** Sets the boundary, and moves the depot to its centre unless the depot is already near it. */
export function applyBoundary(values: ServiceAreaValues, boundary: MultiPolygon): ServiceAreaValues {
  const bounds = calculateBounds(listOuterRings(boundary).flat(), MAX_DEPOT_DISTANCE_KM);
  const depot = isInBounds(mapValues(values.dispatch.depot, parseDecimal), bounds)
    ? values.dispatch.depot
    : mapValues(calculateCentre(boundary), String);
  return { ...values, polygon: JSON.stringify(boundary), dispatch: { ...values.dispatch, depot } };
}
