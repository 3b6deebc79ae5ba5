import type { OperationInput } from '@/domain/api';
import type { QuoteOffer } from '@/domain/api/prices';
import { LIMITS } from '@/domain/limits';
import type { PriceQuote } from '@/domain/model/price';
import type { User } from '@/domain/model/user';
import { calculateQuotedPrice, PRICE_UNAVAILABLE_MESSAGE, QUOTE_LIFETIME_MS } from '@/domain/prices/priceCap';
import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time';

import { readOrderableCarPark } from '../carParks/orderableCarPark';
import { addTimeToLive, getCollection } from '../core/firestore';
import { consumeRateLimit } from '../core/rateLimit';
import type { Services } from '../core/services';
import { getServiceFee } from '../credits/fees';
import { readWindowOptions } from '../serviceAreas/windows';
import { readAreaAverage } from './localPrices';

/** An order keeps its own copy of the quote's evidence. */
const RETENTION_MS = 14 * DAY_MS;

export async function getQuote(
  services: Services,
  { carParkId, fuelGrade }: OperationInput<'getQuote'>,
  customer: User,
): Promise<QuoteOffer> {
  const { db, clock } = services;
  const { carPark, area } = await readOrderableCarPark(db, carParkId);
  const now = clock.now();
  const [average, windows] = await Promise.all([
    readAreaAverage(db, carPark, fuelGrade, now),
    readWindowOptions(db, area, now),
    consumeRateLimit(services, {
      key: `quote:${customer.id}`,
      maxPerHour: LIMITS.quotesPerHour,
      message: 'You’ve checked prices many times in the last hour. Try again later.',
    }),
  ]);
  const price = calculateQuotedPrice({ ...average, listCentsPerLitre: area.listPrices[fuelGrade] }, now);
  if (!price) throw new Refusal('priceUnavailable', PRICE_UNAVAILABLE_MESSAGE);

  const reference = getCollection(db, 'quotes').doc();
  const quote: PriceQuote = {
    ...price,
    id: reference.id,
    userId: customer.id,
    carParkId,
    serviceAreaId: area.id,
    fuelGrade,
    stationIds: price.stations.map((station) => station.id),
    expiresAt: now + QUOTE_LIFETIME_MS,
  };
  await reference.set(addTimeToLive(quote, now + RETENTION_MS));
  return { quote, windows, ...getServiceFee(customer) };
}
