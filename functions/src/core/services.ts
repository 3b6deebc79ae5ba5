import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mail } from '../providers/mail';
import type { Payments } from '../providers/payments';
import type { PushSender } from '../providers/pushSender';
import type { StoreReceipts } from '../providers/storeReceipts';
import type { Logger } from './logger';

/** Everything that the handlers take from outside. A null provider makes its feature unavailable. */
export interface Services {
  db: Firestore;
  auth: Auth;
  clock: { now(): number };
  logger: Logger;
  mail: Mail;
  payments: Payments | null;
  storeReceipts: StoreReceipts | null;
  pushSender: PushSender | null;
  priceFeedUrl: string;
  ownerEmail: string;
}
