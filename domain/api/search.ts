import * as yup from 'yup';

import type { Order } from '../model/order';
import type { User } from '../model/user';
import { requiredText } from '../schemas/fields';
import { declareResult, type OperationTable } from './operation';

export type AccountMatch = Pick<User, 'id' | 'name' | 'email' | 'role'>;

export interface SearchResults {
  orders: Order[];
  accounts: AccountMatch[];
}

export const searchOperations = {
  /** `query` is a plate, an email address or an order reference, or the start of one. */
  searchRecords: {
    access: 'admin',
    input: yup.object({ query: requiredText('Enter a plate, email or order reference.') }),
    result: declareResult<SearchResults>(),
  },
} satisfies OperationTable;
