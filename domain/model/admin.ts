import type { OrderFlag } from './order';

export type AttentionKind =
  | OrderFlag
  | 'owing'
  | 'excessLitres'
  | 'refundFailed'
  | 'conflict'
  | 'problemReport'
  | 'pendingCompany'
  | 'feed'
  | 'storeRefund'
  | 'unplannable'
  | 'unacknowledged';

/** Exists only while it needs an admin. */
export interface AttentionItem {
  id: string;
  kind: AttentionKind;
  /** The id of the order, conflict, company, purchase or feed that the item is about. */
  subjectId: string;
  orderId: string | null;
  userId: string | null;
  title: string;
  detail: string;
  createdAt: number;
}

export interface AuditEntry {
  id: string;
  actorId: string;
  actorName: string;
  /** For example "Refunded $12.00". */
  summary: string;
  reason: string;
  orderId: string | null;
  /** The account that the action was about. */
  subjectUserId: string | null;
  createdAt: number;
}

/** The document `settings/business`, which anyone may read. */
export interface BusinessSettings {
  sellerName: string;
  sellerAbn: string;
  supportEmail: string;
  supportPhone: string;
  partnerBrand: string;
  minimumAppVersion: string;
}

export const DEFAULT_BUSINESS_SETTINGS: BusinessSettings = {
  sellerName: 'Brimful',
  sellerAbn: '',
  supportEmail: '',
  supportPhone: '',
  partnerBrand: '',
  minimumAppVersion: '1.0.0',
};
