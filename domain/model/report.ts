export interface SpendingTotals {
  fillCount: number;
  centilitres: number;
  costCents: number;
  /** Against the area average. */
  savingCents: number;
}

export interface MonthlySpending extends SpendingTotals {
  id: string;
  userId: string;
  /** YYYY-MM of the orders' service dates. */
  month: string;
}

/** billed = captured - refunded + owing + waived + awaitingApproval + inProgress. */
export interface OrderTotals {
  deliveredCount: number;
  onTimeCount: number;
  failedCount: number;
  cancelledCount: number;
  centilitres: number;
  billedCents: number;
  capturedCents: number;
  refundedCents: number;
  owingCents: number;
  waivedCents: number;
  awaitingApprovalCents: number;
  /** Still to be collected, or to be refunded if negative. */
  inProgressCents: number;
}

export interface DailyTotals extends OrderTotals {
  id: string;
  serviceAreaId: string;
  serviceDate: string;
}
