import * as yup from 'yup';

import { FUEL_GRADES, mapGrades } from '../model/fuel';
import type { FeedStatus, PriceCoverage, PriceQuote } from '../model/price';
import type { WindowOption } from '../model/serviceArea';
import { MAX_CENTS_PER_LITRE, MIN_CENTS_PER_LITRE } from '../prices/priceCap';
import { choiceField, decimalField, idField, reasonField } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

export interface QuoteOffer {
  quote: PriceQuote;
  windows: WindowOption[];
  /** Zero when `feeFromCredit`. */
  serviceFeeCents: number;
  feeFromCredit: boolean;
}

const listPriceField = decimalField(
  MIN_CENTS_PER_LITRE,
  MAX_CENTS_PER_LITRE,
  1,
  `Enter cents per litre from ${MIN_CENTS_PER_LITRE} to ${MAX_CENTS_PER_LITRE}, like 209.9.`,
)
  .nullable()
  .default(null);

export const priceOperations = {
  getQuote: {
    access: 'customer',
    input: yup.object({ carParkId: idField, fuelGrade: choiceField(FUEL_GRADES, 'Choose a fuel.') }),
    result: declareResult<QuoteOffer>(),
  },
  pollFeedNow: { access: 'admin', input: NO_INPUT, result: declareResult<FeedStatus>() },
  /** A grade whose price is null cannot be ordered. */
  setListPrices: {
    access: 'admin',
    input: yup.object({
      serviceAreaId: idField,
      ...mapGrades(() => listPriceField),
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
  getPriceCoverage: {
    access: 'admin',
    input: yup.object({ serviceAreaId: idField }),
    result: declareResult<PriceCoverage>(),
  },
} satisfies OperationTable;
