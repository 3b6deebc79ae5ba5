import * as yup from 'yup';

import { FUEL_GRADES } from '../model/fuel';
import type { FeedStatus, PriceQuote } from '../model/price';
import type { WindowOption } from '../model/serviceArea';
import { choiceField, idField } from '../schemas/fields';
import { declareResult, NO_INPUT, type OperationTable } from './operation';

export interface QuoteOffer {
  quote: PriceQuote;
  windows: WindowOption[];
  /** Zero when `feeFromCredit`. */
  serviceFeeCents: number;
  feeFromCredit: boolean;
}

export const priceOperations = {
  getQuote: {
    access: 'customer',
    input: yup.object({ carParkId: idField, fuelGrade: choiceField(FUEL_GRADES, 'Choose a fuel.') }),
    result: declareResult<QuoteOffer>(),
  },
  pollFeedNow: { access: 'admin', input: NO_INPUT, result: declareResult<FeedStatus>() },
} satisfies OperationTable;
