import type { AttentionItem, AuditEntry, BusinessSettings } from './admin';
import type { Car } from './car';
import type { CarPark, Company } from './carPark';
import type { CreditEntry, FeePurchase } from './credit';
import type { DispatchCollections } from './dispatch';
import type { Invoice } from './invoice';
import type { Conflict, Job, Photo } from './job';
import type { Order } from './order';
import type { PaymentAttempt } from './paymentAttempt';
import type { FeedStatus, PriceQuote } from './price';
import type { DailyTotals, MonthlySpending } from './report';
import type { ServiceArea } from './serviceArea';
import type { Notification, User, WaitlistEntry } from './user';

/** The document type of each collection that some role can read. Times are epoch milliseconds. */
export interface Collections extends DispatchCollections {
  attention: AttentionItem;
  auditLog: AuditEntry;
  carParks: CarPark;
  cars: Car;
  companies: Company;
  conflicts: Conflict;
  creditLedger: CreditEntry;
  dailyTotals: DailyTotals;
  feedStatus: FeedStatus;
  feePurchases: FeePurchase;
  invoices: Invoice;
  jobs: Job;
  monthlySpending: MonthlySpending;
  notifications: Notification;
  orders: Order;
  paymentAttempts: PaymentAttempt;
  photos: Photo;
  quotes: PriceQuote;
  serviceAreas: ServiceArea;
  settings: BusinessSettings;
  users: User;
  waitlist: WaitlistEntry;
}

export type CollectionName = keyof Collections;

export const BUSINESS_SETTINGS_ID = 'business';
export const FEED_STATUS_ID = 'current';
